import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { showToast } from "@/stores/toastStore";

import { useServices } from "./useServices";

interface ExternalLinks {
  openTerms: () => void;
  openPrivacy: () => void;
  openManagement: () => void;
}

export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { apiUrl, billing } = useServices();

  function showFailure(): void {
    showToast({ tone: "error", message: t("settings.linkFailed") });
  }

  return {
    openTerms: () => Linking.openURL(`${apiUrl}/legal/terms`).catch(showFailure),
    openPrivacy: () => Linking.openURL(`${apiUrl}/legal/privacy`).catch(showFailure),
    openManagement: () => billing.openManagement().catch(showFailure),
  };
}
