import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { colors, durations, radii } from "@/config/theme";

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: durations.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ borderRadius: radii.tile, backgroundColor: colors.disabled }, style, pulseStyle]}
    />
  );
}
