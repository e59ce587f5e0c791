import { useEffect, useState } from "react";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durations, spacing } from "@/config/theme";

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 700;

interface SheetMotion {
  /** Stays true after `isOpen` turns false, until the exit animation ends. */
  isMounted: boolean;
  openFraction: SharedValue<number>;
  dragOffset: SharedValue<number>;
  dragGesture: PanGesture;
}

export function useSheetMotion(isOpen: boolean, onClose: () => void): SheetMotion {
  const [isMounted, setIsMounted] = useState(isOpen);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) {
      dragOffset.set(0);
      openFraction.set(withTiming(1, { duration: durations.slow }));
      return;
    }
    openFraction.set(withTiming(0, { duration: durations.base }));
    const timer = setTimeout(() => setIsMounted(false), durations.base);
    return () => clearTimeout(timer);
  }, [isOpen, openFraction, dragOffset]);

  const dragGesture = usePanGesture({
    testID: "sheet-drag",
    activeOffsetY: spacing.sm,
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // Also after a close request, which the owner may refuse while it is busy.
      dragOffset.set(withTiming(0, { duration: durations.slow }));
    },
  });

  return { isMounted, openFraction, dragOffset, dragGesture };
}
