import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import type { Size } from "@/types/draft";
import type { Stroke } from "@/types/mask";
import { createPolylinePath } from "@/utils/mask/svgPaths";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ActiveStrokeProps {
  stroke: SharedValue<Stroke>;
  photoSize: Size;
  color: string;
}

/** The stroke under the finger. It has its own Svg, so that a move does not redraw the rest of the mask. */
export function ActiveStroke({ stroke, photoSize, color }: ActiveStrokeProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    d: createPolylinePath(stroke.get().points),
    strokeWidth: 2 * stroke.get().radius,
  }));

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
    >
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
