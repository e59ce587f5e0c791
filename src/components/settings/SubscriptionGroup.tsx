import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BillingNotice } from "@/components/account/BillingNotice";
import { ActionRow } from "@/components/ui/ActionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAccessLevel } from "@/hooks/useAccount";
import { useBillingActions } from "@/hooks/useBillingActions";
import { useExternalLinks } from "@/hooks/useExternalLinks";

export function SubscriptionGroup(): ReactNode {
  const { t } = useTranslation();
  const { openManagement } = useExternalLinks();
  const { restore, runningAction, outcome } = useBillingActions();
  // A subscriber whose routine sync failed is waiting for nothing.
  const isOutcomeObsolete = useAccessLevel() === "pro" && outcome === "awaitingConfirmation";

  return (
    <>
      <RowGroup title={t("settings.groups.subscription")}>
        <ActionRow
          icon="card-outline"
          label={t("settings.manageSubscription")}
          trailingIcon="open-outline"
          onPress={openManagement}
        />
        <ActionRow
          icon="refresh-outline"
          label={t("settings.restorePurchases")}
          isLoading={runningAction === "restore"}
          onPress={restore}
        />
      </RowGroup>
      {!isOutcomeObsolete && <BillingNotice outcome={outcome} />}
    </>
  );
}
