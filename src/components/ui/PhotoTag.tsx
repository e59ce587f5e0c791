import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, spacing } from "@/config/theme";

import { AppText } from "./AppText";

/** A small label over a picture. */
export function PhotoTag({ label, style }: { label: string; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.tag, style]}>
      <AppText variant="label" color="onPhoto">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoControl,
    pointerEvents: "none",
  },
});
