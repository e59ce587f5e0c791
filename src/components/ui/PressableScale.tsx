import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { durations, PRESSED_SCALE } from "@/config/theme";
import { playSelectionHaptic } from "@/utils/haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress: () => void;
  hasSelectionHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shrinks while it is pressed. */
export function PressableScale({
  onPress,
  hasSelectionHaptic = false,
  style,
  ...pressableProps
}: PressableScaleProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      style={[style, scaleStyle]}
      onPress={() => {
        if (hasSelectionHaptic) playSelectionHaptic();
        onPress();
      }}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: durations.fast }))}
      onPressOut={() => scale.set(withTiming(1, { duration: durations.fast }))}
      {...pressableProps}
    />
  );
}
