import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { parseApiError } from "@/services/api/apiError";
import { getErrorMessage } from "@/services/api/errorMessage";

/** Says why a design did not start. Renders nothing for a null `error`. */
export function GenerationErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;

  const { code, designId } = parseApiError(error);
  const viewAction = {
    label: t("options.viewRunning"),
    onPress: () => router.navigate(`/generating/${designId}`),
  };

  return (
    <Notice
      tone={code === "busy" || code === "rate_limited" ? "warning" : "error"}
      message={getErrorMessage(error)}
      action={designId ? viewAction : undefined}
    />
  );
}
