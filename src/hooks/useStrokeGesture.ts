import { useEffect, useState } from "react";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point, Stroke } from "@/types/mask";
import { type CanvasLayout, getDisplayScale, toPhotoPoint, type Zoom } from "@/utils/mask/canvasGeometry";

// Distances are in screen points.
const MIN_POINT_SPACING = 2;
const MAX_TAP_LENGTH = 10;
/** A shorter stroke is discarded when a second pointer arrives, because it is the start of a pinch. */
const MIN_LENGTH_BEFORE_PINCH = 24;

const NO_STROKE: Stroke = { points: [], radius: 0 };

export interface StrokeOptions {
  /** The brush's diameter on screen, so that zooming in gives a finer brush. */
  brushSize: number;
  isEnabled: boolean;
  onStroke: (stroke: Stroke) => void;
  /** Receives taps, in photo pixels. Without it, a tap is a stroke of one point. */
  onTap?: (point: Point) => void;
}

/** Collects a one-finger stroke on the UI thread. React is notified only when it ends. */
export function useStrokeGesture(
  layout: CanvasLayout,
  zoom: SharedValue<Zoom>,
  { brushSize, isEnabled, onStroke, onTap }: StrokeOptions,
): { gesture: PanGesture; activeStroke: SharedValue<Stroke> } {
  const activeStroke = useSharedValue(NO_STROKE);
  const progress = useSharedValue<{ lastPosition: Point; length: number } | null>(null);
  const [endedStroke, setEndedStroke] = useState(NO_STROKE);

  // An ended stroke stays visible until the render that adds it to the mask, so that it does not flicker.
  useEffect(() => {
    if (!progress.get()) activeStroke.set(NO_STROKE);
  }, [endedStroke, progress, activeStroke]);

  function handleStrokeEnd(stroke: Stroke, length: number): void {
    if (onTap && length <= MAX_TAP_LENGTH) {
      onTap(stroke.points[0]!);
    } else {
      onStroke(stroke);
    }
    setEndedStroke(stroke);
  }

  const endStroke = (minLength: number): void => {
    "worklet";
    const endedProgress = progress.get();
    if (!endedProgress) return;
    progress.set(null);
    if (endedProgress.length >= minLength) {
      scheduleOnRN(handleStrokeEnd, activeStroke.get(), endedProgress.length);
    } else {
      activeStroke.set(NO_STROKE);
    }
  };

  const extendStroke = ({ x, y, numberOfPointers }: Point & { numberOfPointers: number }): void => {
    "worklet";
    if (numberOfPointers > 1) endStroke(MIN_LENGTH_BEFORE_PINCH);
    const currentProgress = progress.get();
    if (!currentProgress) return;
    const distance = Math.hypot(x - currentProgress.lastPosition.x, y - currentProgress.lastPosition.y);
    if (distance < MIN_POINT_SPACING) return;
    progress.set({ lastPosition: { x, y }, length: currentProgress.length + distance });
    const { points, radius } = activeStroke.get();
    activeStroke.set({ points: [...points, toPhotoPoint(layout, zoom.get(), { x, y })], radius });
  };

  const gesture = usePanGesture({
    testID: "mask-stroke",
    enabled: isEnabled,
    minDistance: 0,
    onBegin: ({ x, y, numberOfPointers }) => {
      if (numberOfPointers > 1) return;
      progress.set({ lastPosition: { x, y }, length: 0 });
      activeStroke.set({
        points: [toPhotoPoint(layout, zoom.get(), { x, y })],
        radius: brushSize / 2 / getDisplayScale(layout, zoom.get().scale),
      });
    },
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) endStroke(MIN_LENGTH_BEFORE_PINCH);
    },
    onActivate: extendStroke,
    onUpdate: extendStroke,
    // Also called when the system cancels the gesture, so an interrupted stroke is kept.
    onFinalize: () => {
      endStroke(0);
    },
  });

  return { gesture, activeStroke };
}
