import { useEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { Easing, type SharedValue, useSharedValue, withDelay, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durations, spacing } from "@/config/theme";
import { clamp } from "@/utils/clamp";

const RESTING_POSITION = 0.5;

interface DividerGesture {
  position: SharedValue<number>;
  /** Where the divider last came to rest, for screen readers. */
  restingPosition: number;
  gesture: ComposedGesture;
  moveDivider: (position: number) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Drives a before and after divider: a wipe to the middle once `isReady`, then drags and taps. */
export function useDividerGesture(isReady: boolean): DividerGesture {
  const [restingPosition, setRestingPosition] = useState(RESTING_POSITION);
  const position = useSharedValue(1);
  const width = useSharedValue(1);

  useEffect(() => {
    if (!isReady) return;
    const timing = { duration: durations.pulse, easing: Easing.inOut(Easing.cubic) };
    position.set(withDelay(durations.fast, withTiming(RESTING_POSITION, timing)));
  }, [isReady, position]);

  function moveDivider(targetPosition: number): void {
    const clampedPosition = clamp(targetPosition, 0, 1);
    position.set(withTiming(clampedPosition, { duration: durations.base }));
    setRestingPosition(clampedPosition);
  }

  const pan = usePanGesture({
    testID: "divider-pan",
    // A vertical drag belongs to the scroll view around the slider.
    activeOffsetX: [-spacing.xs, spacing.xs],
    failOffsetY: [-spacing.md, spacing.md],
    onUpdate: (event) => {
      position.set(clamp(event.x / width.get(), 0, 1));
    },
    onDeactivate: () => {
      scheduleOnRN(setRestingPosition, position.get());
    },
  });
  const tap = useTapGesture({
    maxDistance: spacing.md,
    onActivate: (event) => {
      scheduleOnRN(moveDivider, event.x / width.get());
    },
  });

  return {
    position,
    restingPosition,
    gesture: useCompetingGestures(pan, tap),
    moveDivider,
    onLayout: (event) => width.set(event.nativeEvent.layout.width),
  };
}
