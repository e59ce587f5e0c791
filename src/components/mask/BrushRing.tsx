import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withDelay, withTiming } from "react-native-reanimated";

import { borderWidths, colors, durations, radii } from "@/config/theme";

/** Shows the brush at its true size, and stays for a moment after `isVisible` turns false. */
export function BrushRing({ brushSize, isVisible }: { brushSize: number; isVisible: boolean }): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isVisible ? 1 : withDelay(durations.slow, withTiming(0, { duration: durations.base })),
  }));

  return <Animated.View style={[styles.ring, { width: brushSize, height: brushSize }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.onPhoto,
    boxShadow: `0 0 0 ${borderWidths.thick}px ${colors.mask}`,
    pointerEvents: "none",
  },
});
