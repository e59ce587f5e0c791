import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { colors, radii, spacing } from "@/config/theme";
import { useExternalLinks } from "@/hooks/useExternalLinks";
import { useOpenPaywall } from "@/hooks/useOpenPaywall";
import type { SubscriptionResponse } from "@/types/api";
import { getSubscriptionLabels } from "@/utils/subscriptionLabels";

const APPEARANCES = {
  entitled: { icon: "checkmark-circle", fill: colors.primaryContainer },
  pastDue: { icon: "card-outline", fill: colors.warningContainer },
  notEntitled: { icon: "sparkles-outline", fill: colors.surfaceVariant },
} as const;

function getPlanState(subscription: SubscriptionResponse | null): keyof typeof APPEARANCES {
  if (subscription?.isEntitled) return "entitled";
  return subscription?.status === "past_due" ? "pastDue" : "notEntitled";
}

export function PlanSummary({ subscription }: { subscription: SubscriptionResponse | null }): ReactNode {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { openManagement } = useExternalLinks();
  const { title, detail } = getSubscriptionLabels(subscription);
  const planState = getPlanState(subscription);
  const { icon, fill } = APPEARANCES[planState];

  return (
    <>
      <View accessible style={[styles.summary, { backgroundColor: fill }]}>
        <Icon name={icon} size="lg" color="primary" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </View>
      {planState === "pastDue" && <Button label={t("settings.updatePayment")} onPress={openManagement} />}
      {planState === "notEntitled" && (
        <Button label={t(subscription ? "create.renewPro" : "create.getPro")} onPress={openPaywall} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
});
