import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { borderWidths, colors, durations, radii } from "@/config/theme";

/** Shows the brush at its true size for a moment after `brushSize` changes. */
export function BrushRing({ brushSize }: { brushSize: number }): ReactNode {
  const opacity = useSharedValue(0);
  const shownSize = useRef(brushSize);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (shownSize.current === brushSize) return;
    shownSize.current = brushSize;
    opacity.set(1);
    // With Reduce Motion, a delay is skipped by default and the ring would never be seen.
    opacity.set(withDelay(durations.pulse, withTiming(0, { duration: durations.base }), ReduceMotion.Never));
  }, [brushSize, opacity]);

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
