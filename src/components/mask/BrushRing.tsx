import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { borderWidths, colors, durations, radii } from "@/config/theme";

/** Shows the brush at its true size. It fades out slowly, so that a tap on the slider shows it too. */
export function BrushRing({ brushSize, isVisible }: { brushSize: number; isVisible: boolean }): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: isVisible ? durations.fast : durations.pulse }),
  }));

  return (
    <Animated.View
      testID="brush-ring"
      style={[styles.ring, { width: brushSize, height: brushSize }, fadeStyle]}
    />
  );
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
