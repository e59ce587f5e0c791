import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "@/config/theme";

export function useFooterBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Holds a screen's main action below its scrolling content, clear of the home indicator. */
export function ScreenFooter({
  hasDivider = false,
  children,
}: PropsWithChildren<{ hasDivider?: boolean }>): ReactNode {
  const paddingBottom = useFooterBottomPadding();
  return <View style={[styles.footer, hasDivider && styles.divider, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
});
