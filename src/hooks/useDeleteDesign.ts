import { t } from "i18next";

import { hasErrorCode } from "@/services/api/apiError";
import { deleteDesign } from "@/services/api/designs";
import { removeLocalDesigns } from "@/services/designs/designUpdates";
import { showToast } from "@/stores/toastStore";

import { type ExclusiveMutation, useExclusiveMutation } from "./useExclusiveMutation";
import { useServices } from "./useServices";

/** Deletes a design by id. `onDeleted` runs before the design disappears from the phone. */
export function useDeleteDesign(onDeleted: () => void): ExclusiveMutation<string> {
  const services = useServices();
  return useExclusiveMutation(async (designId: string) => {
    await deleteDesign(services.http, designId).catch((error: unknown) => {
      // Another device, or an attempt whose response was lost, has already deleted it.
      if (!hasErrorCode(error, "not_found")) throw error;
    });
    onDeleted();
    removeLocalDesigns(services, [designId]);
    showToast({ tone: "success", message: t("result.deletion.done") });
  });
}
