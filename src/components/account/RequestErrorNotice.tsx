import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { hasErrorCode } from "@/services/api/apiError";
import { getErrorMessage } from "@/services/api/errorMessage";

/** Renders nothing while `error` is null. */
export function RequestErrorNotice({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  if (hasErrorCode(error, "rate_limited")) {
    return <Notice tone="warning" title={t("signIn.rateLimited")} message={getErrorMessage(error)} />;
  }
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
