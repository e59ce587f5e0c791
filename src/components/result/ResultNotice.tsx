import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { Notice } from "@/components/ui/Notice";
import { useAccessLevel } from "@/hooks/useAccount";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useOpenPaywall } from "@/hooks/useOpenPaywall";
import { useStoredImage } from "@/hooks/useStoredImage";
import type { DesignResponse } from "@/types/api";

/** Says what still works without a connection, or without PRO. */
export function ResultNotice({ design }: { design: DesignResponse }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useConnectionStatus() === "online";
  const accessLevel = useAccessLevel();
  const openPaywall = useOpenPaywall();
  const isPictureMissing = useStoredImage(design.resultKey).status === "unavailable";

  if (!isOnline) {
    return (
      <ConnectionBanner message={t(isPictureMissing ? "result.offlineUncached" : "result.offlineCached")} />
    );
  }
  if (accessLevel !== "lapsed") return null;
  return <Notice message={t("result.lapsed")} action={{ label: t("result.renew"), onPress: openPaywall }} />;
}
