import { useTranslation } from "react-i18next";

import { deleteAccount } from "@/services/api/account";
import { deleteAllDesigns } from "@/services/api/designs";
import { removeAllLocalDesigns } from "@/services/designs/designUpdates";
import { endSession, signOut } from "@/services/session/session";
import { clearDraft } from "@/stores/draftStore";
import { showToast } from "@/stores/toastStore";

import { useServices } from "./useServices";

type AccountActions = Record<"signOut" | "deleteAllDesigns" | "deleteAccount", () => Promise<void>>;

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const services = useServices();

  return {
    signOut: () => signOut(services),
    async deleteAllDesigns() {
      await deleteAllDesigns(services.http);
      removeAllLocalDesigns(services);
      clearDraft();
      // Also removes the files that the Recents index does not list, such as the draft's photo.
      services.pictures.reset();
      await services.files.deleteAllFiles();
      void services.queryClient.invalidateQueries();
      showToast({ tone: "success", message: t("settings.deleteDesigns.done") });
    },
    async deleteAccount() {
      await deleteAccount(services.http);
      await endSession(services);
      showToast({ tone: "success", message: t("settings.deleteAccount.done") });
    },
  };
}
