import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Action } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { borderWidths, colors, iconSizes, radii, spacing } from "@/config/theme";
import type { IconName } from "@/types/icon";

// Three tiles share a row, and a larger label would break inside a word.
const MAX_LABEL_SCALE = 1.3;

interface ActionTileProps extends Action {
  icon: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function ActionTile({
  label,
  icon,
  onPress,
  isDisabled = false,
  isLoading = false,
}: ActionTileProps): ReactNode {
  return (
    <PressableScale
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name={icon} size="lg" color={isDisabled ? "textSecondary" : "primary"} />
        )}
      </View>
      <AppText
        variant="label"
        color={isDisabled ? "textSecondary" : "textPrimary"}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        isCentered
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { backgroundColor: colors.surfaceVariant },
  icon: { height: iconSizes.xl, justifyContent: "center" },
});
