import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { spacing, typography } from "@/config/theme";
import type { BillingActions } from "@/hooks/useBillingActions";
import { usePurchaseSync } from "@/hooks/usePurchaseSync";
import type { PlanOffer } from "@/types/billing";
import { formatLongDate } from "@/utils/formatLongDate";
import { navigateBack } from "@/utils/navigation";
import { addPeriod } from "@/utils/plans";

interface PurchaseButtonProps {
  offer: PlanOffer | undefined;
  billing: BillingActions;
}

/** The button, under the date and amount of the first charge. */
export function PurchaseButton({ offer, billing }: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const purchaseSync = usePurchaseSync();

  if (billing.outcome === "awaitingConfirmation") {
    return (
      <Button
        label={t("paywall.checkAgain")}
        isLoading={purchaseSync.isFetching}
        onPress={purchaseSync.refetch}
      />
    );
  }

  if (billing.outcome === "awaitingPayment")
    return <Button label={t("paywall.done")} onPress={navigateBack} />;

  if (!offer) {
    return (
      <Button
        label={t("paywall.subscribe")}
        isDisabled
        onPress={() => undefined}
        style={styles.withoutCharge}
      />
    );
  }

  const { plan, displayPrice: price, period, trial } = offer;
  const unit = t(`paywall.units.${period.unit}`);
  const isPurchasing = billing.runningAction === "purchase";

  return (
    <>
      <AppText variant="captionStrong" isCentered>
        {trial
          ? t("paywall.chargeAfterTrial", { price, date: formatLongDate(addPeriod(new Date(), trial)) })
          : t("paywall.chargeToday", { price, unit })}
      </AppText>
      <Button
        label={t(isPurchasing ? "paywall.purchasing" : "paywall.subscribe")}
        isLoading={isPurchasing}
        isDisabled={billing.runningAction === "restore"}
        onPress={() => billing.purchase(plan)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Reserves the line of the first charge, so that nothing moves when the plans arrive.
  withoutCharge: { marginTop: typography.captionStrong.lineHeight + spacing.sm },
});
