import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionStatus } from "@/hooks/useConnectionStatus";

import { Notice } from "./Notice";

interface ConnectionBannerProps {
  /** Says what the lost connection means on this screen. */
  message?: string;
}

/** Takes its own space in the layout while there is no connection, and none otherwise. */
export function ConnectionBanner({ message }: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === "online") return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t(`connection.${status}.title`)}
      message={message ?? t(`connection.${status}.message`)}
    />
  );
}
