import { type ReactNode, useEffect } from "react";
import { Easing, useReducedMotion, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { durations } from "@/config/theme";

import { type BeforeAfterContent, BeforeAfterFrame } from "./BeforeAfterFrame";

const DRIFT_RANGE = { start: 0.3, end: 0.7 };

/** A before and after whose divider moves by itself, or rests in the middle under Reduce Motion. */
export function BeforeAfterDrift(content: BeforeAfterContent): ReactNode {
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(isMotionReduced ? 0.5 : DRIFT_RANGE.start);

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: durations.drift, easing: Easing.inOut(Easing.sin) };
    position.set(withRepeat(withTiming(DRIFT_RANGE.end, timing), -1, true));
  }, [isMotionReduced, position]);

  return <BeforeAfterFrame position={position} {...content} />;
}
