import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors, durations, radii, spacing } from "@/config/theme";

// An empty track would look like a divider.
const MIN_FILL = 0.04;

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(Math.max(progress, MIN_FILL), { duration: durations.slow }) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border, overflow: "hidden" },
  fill: { flex: 1, backgroundColor: colors.primary, transformOrigin: "left" },
});
