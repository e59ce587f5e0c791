import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  type CanvasLayout,
  FITTED_ZOOM,
  scaleZoom,
  translateZoom,
  type Zoom,
} from "@/utils/mask/canvasGeometry";

interface ZoomGestureOptions {
  minPanPointers: number;
  onPinchEnd?: (scale: number) => void;
}

export interface ZoomGesture {
  zoom: SharedValue<Zoom>;
  gesture: ComposedGesture;
}

/** Pinch and pan, on the UI thread, for a picture that is fitted to a viewport. */
export function useZoomGesture(
  layout: CanvasLayout,
  { minPanPointers, onPinchEnd }: ZoomGestureOptions,
): ZoomGesture {
  const zoom = useSharedValue(FITTED_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(layout, zoom.get(), scaleChange, { x: focalX, y: focalY }));
    },
    onDeactivate: () => {
      if (onPinchEnd) scheduleOnRN(onPinchEnd, zoom.get().scale);
    },
  });
  const pan = usePanGesture({
    minPointers: minPanPointers,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      zoom.set(translateZoom(layout, zoom.get(), { x: changeX, y: changeY }));
    },
  });

  return { zoom, gesture: useSimultaneousGestures(pinch, pan) };
}
