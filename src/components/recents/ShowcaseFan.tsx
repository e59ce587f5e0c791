import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SHOWCASES } from "@/config/showcases";
import { colors, radii, shadows, spacing } from "@/config/theme";

import { CARD_ASPECT_RATIO } from "./gridLayout";

const HEIGHT_FRACTION = 0.22;
// The last card is rendered on top.
const CARDS = [
  { tool: "exterior", side: -1 },
  { tool: "garden", side: 1 },
  { tool: "interior", side: 0 },
] as const;

/** Three sample designs, rotated and overlapping. */
export function ShowcaseFan(): ReactNode {
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const width = height * CARD_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.fan, { width, height }]}>
      {CARDS.map(({ tool, side }) => {
        const transform = [
          { translateX: side * width * 0.55 },
          { rotate: `${side * 9}deg` },
          { scale: side === 0 ? 1 : 0.84 },
        ];
        return (
          <View key={tool} style={[styles.card, { transform }]}>
            <Image source={SHOWCASES[tool].after} accessibilityLabel="" style={styles.picture} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { marginBottom: spacing.sm },
  card: {
    position: "absolute",
    inset: 0,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  picture: { flex: 1, borderRadius: radii.tile },
});
