import type { ViewStyle } from "react-native";
import { type AnimatedStyle, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { Zoom } from "@/utils/mask/canvasGeometry";

export function useZoomStyle(zoom: SharedValue<Zoom>): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
}
