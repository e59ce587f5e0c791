import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { borderWidths, colors, radii, sizes, spacing } from "@/config/theme";
import type { IconName } from "@/types/icon";

import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";

interface ChipProps extends Action {
  icon?: IconName;
  /** Makes the chip a radio button. Leave it out for a chip that only triggers `onPress`. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const contentColor = isSelected ? "onPrimary" : "textPrimary";
  return (
    <PressableScale
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      hasSelectionHaptic
      onPress={onPress}
    >
      {icon && <Icon name={icon} size="sm" color={contentColor} />}
      <AppText variant="captionStrong" color={contentColor}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    minWidth: sizes.button,
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
