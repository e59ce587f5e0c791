import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { borderWidths, colors, iconSizes, radii, spacing } from "@/config/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface SelectionRingProps extends PropsWithChildren {
  isSelected: boolean;
  /** Shown instead of the check mark. */
  letter?: string;
}

/** Outlines a tile's picture and adds a check mark while it is selected. It has the same size in both states. */
export function SelectionRing({ isSelected, letter, children }: SelectionRingProps): ReactNode {
  return (
    <View style={[styles.ring, isSelected && styles.selected]}>
      {children}
      {isSelected && (
        <View style={styles.badge}>
          {letter ? (
            <AppText variant="label" color="onPrimary" allowFontScaling={false}>
              {letter}
            </AppText>
          ) : (
            <Icon name="checkmark" size="sm" color="onPrimary" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: borderWidths.thick,
    borderColor: colors.background,
  },
  badge: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  selected: { borderColor: colors.primary },
});
