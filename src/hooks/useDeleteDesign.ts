import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { t } from "i18next";

import { hasErrorCode } from "@/services/api/apiError";
import { deleteDesign } from "@/services/api/designs";
import { forgetDesigns } from "@/services/designs/designUpdates";
import { showToast } from "@/stores/toastStore";

import { useServices } from "./useServices";

/** Deletes a design by id. `onDeleted` runs before the design disappears from the phone. */
export function useDeleteDesign(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (designId: string) =>
      deleteDesign(services.http, designId).catch((error: unknown) => {
        // Another device, or an attempt whose response was lost, has already deleted it.
        if (!hasErrorCode(error, "not_found")) throw error;
      }),
    onSuccess: (_, designId) => {
      onDeleted();
      forgetDesigns(services, [designId]);
      showToast({ tone: "success", message: t("result.deletion.done") });
    },
  });
}
