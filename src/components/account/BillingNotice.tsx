import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import type { BillingOutcome } from "@/types/billing";

const TONES = {
  subscribed: "info",
  awaitingPayment: "warning",
  awaitingConfirmation: "warning",
  suspended: "warning",
  inUse: "error",
  rejected: "error",
  inactive: "info",
  purchaseFailed: "error",
  nothingToRestore: "info",
  restoreFailed: "error",
} as const;

export function BillingNotice({ outcome }: { outcome: BillingOutcome | null }): ReactNode {
  const { t } = useTranslation();
  if (outcome === null || outcome === "canceled") return null;
  return <Notice tone={TONES[outcome]} {...t(`paywall.outcomes.${outcome}`, { returnObjects: true })} />;
}
