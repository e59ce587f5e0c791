import { useState } from "react";
import { withTiming } from "react-native-reanimated";

import { durations } from "@/config/theme";
import { type CanvasLayout, FITTED_ZOOM } from "@/utils/mask/canvasGeometry";

import { useZoomGesture, type ZoomGesture } from "./useZoomGesture";

interface CanvasZoom extends ZoomGesture {
  /** `zoom.scale` as of the end of the last pinch, for rendering. */
  settledScale: number;
  resetZoom: () => void;
}

/** Zoom and pan with two fingers, since one finger draws. */
export function useCanvasZoom(layout: CanvasLayout): CanvasZoom {
  const [settledScale, setSettledScale] = useState(FITTED_ZOOM.scale);
  const { zoom, gesture } = useZoomGesture(layout, { minPanPointers: 2, onPinchEnd: setSettledScale });

  function resetZoom(): void {
    zoom.set(withTiming({ ...FITTED_ZOOM }, { duration: durations.base }));
    setSettledScale(FITTED_ZOOM.scale);
  }

  return { zoom, settledScale, gesture, resetZoom };
}
