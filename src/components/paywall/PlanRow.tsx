import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { borderWidths, colors, radii, spacing } from "@/config/theme";
import type { PlanOffer } from "@/types/billing";

export const PLAN_ROW_HEIGHT = 66;

interface PlanRowProps {
  offer: PlanOffer;
  savingsPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanRow({
  offer,
  savingsPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanRowProps): ReactNode {
  const { t } = useTranslation();
  const { plan, displayPrice, period, trial } = offer;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.row, isSelected && styles.selectedRow]}
      hasSelectionHaptic
      onPress={onSelect}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size="lg"
        color={isSelected ? "primary" : "borderStrong"}
      />
      <View style={styles.description}>
        <View style={styles.nameLine}>
          <AppText variant="button">{t(`paywall.plans.${plan}`)}</AppText>
          {savingsPercent > 0 && (
            <View style={styles.badge}>
              <AppText variant="label">{t("paywall.savings", { percent: savingsPercent })}</AppText>
            </View>
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {trial
            ? t("paywall.trial", { length: trial.count, unit: t(`paywall.units.${trial.unit}`) })
            : t(`paywall.billed.${plan}`)}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="heading">{displayPrice}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t("paywall.perPeriod", { unit: t(`paywall.units.${period.unit}`) })}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: PLAN_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: borderWidths.thick,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  description: { flex: 1, gap: spacing.xxs },
  nameLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.badgeBackground,
  },
  price: { alignItems: "flex-end" },
});
