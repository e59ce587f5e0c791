import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { borderWidths, colors, radii, spacing } from "@/config/theme";

/** Outlines a tile's picture while it is selected. It has the same size in both states. */
export function SelectionRing({
  isSelected,
  children,
}: PropsWithChildren<{ isSelected: boolean }>): ReactNode {
  return <View style={[styles.ring, isSelected && styles.selected]}>{children}</View>;
}

const styles = StyleSheet.create({
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: borderWidths.thick,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.primary },
});
