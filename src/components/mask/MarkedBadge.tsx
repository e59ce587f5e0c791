import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { colors, radii, spacing } from "@/config/theme";

/** Confirms that the mask is large enough to continue. Touches pass through it. */
export function MarkedBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Icon name="checkmark" size="sm" color="onPrimary" />
      <AppText variant="captionStrong" color="onPrimary">
        {t("mask.marked")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: spacing.md,
    left: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
});
