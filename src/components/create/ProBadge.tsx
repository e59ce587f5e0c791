import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { colors, radii, sizes, spacing } from "@/config/theme";
import { useAccessLevel } from "@/hooks/useAccount";
import { useOpenPaywall } from "@/hooks/useOpenPaywall";

export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  const accessLevel = useAccessLevel();
  const openPaywall = useOpenPaywall();

  if (accessLevel === "unknown") return null;

  if (accessLevel === "pro") {
    return (
      <View accessible role="img" aria-label={t("create.proActive")} style={[styles.badge, styles.active]}>
        <Icon name="checkmark-circle" size="sm" color="primary" />
        <AppText variant="captionStrong" color="primary">
          {t("common.pro")}
        </AppText>
      </View>
    );
  }

  const label = t(accessLevel === "lapsed" ? "create.renewPro" : "create.getPro");
  return (
    <PressableScale aria-label={label} onPress={openPaywall} style={styles.touchTarget}>
      <View style={styles.badge}>
        <Icon name="sparkles" size="sm" />
        <AppText variant="captionStrong">{label}</AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.badgeBackground,
  },
  active: { backgroundColor: colors.primaryContainer },
});
