import { useState } from "react";
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durations } from "@/config/theme";
import {
  type CanvasLayout,
  FITTED_ZOOM,
  scaleZoom,
  translateZoom,
  type Zoom,
} from "@/utils/mask/canvasGeometry";

interface CanvasZoom {
  zoom: SharedValue<Zoom>;
  /** `zoom.scale` as of the end of the last pinch, for rendering. */
  settledScale: number;
  gesture: ComposedGesture;
  resetZoom: () => void;
}

/** Two-finger zoom and pan, on the UI thread. */
export function useCanvasZoom(layout: CanvasLayout): CanvasZoom {
  const zoom = useSharedValue(FITTED_ZOOM);
  const [settledScale, setSettledScale] = useState(FITTED_ZOOM.scale);

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => {
      zoom.set(scaleZoom(layout, zoom.get(), event.scaleChange, { x: event.focalX, y: event.focalY }));
    },
    onDeactivate: () => {
      scheduleOnRN(setSettledScale, zoom.get().scale);
    },
  });

  const panGesture = usePanGesture({
    minPointers: 2,
    averageTouches: true,
    onUpdate: (event) => {
      zoom.set(translateZoom(layout, zoom.get(), { x: event.changeX, y: event.changeY }));
    },
  });

  function resetZoom(): void {
    zoom.set(withTiming({ ...FITTED_ZOOM }, { duration: durations.base }));
    setSettledScale(FITTED_ZOOM.scale);
  }

  return { zoom, settledScale, gesture: useSimultaneousGestures(pinchGesture, panGesture), resetZoom };
}
