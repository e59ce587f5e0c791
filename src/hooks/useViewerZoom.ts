import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { durations, spacing } from "@/config/theme";
import {
  type CanvasLayout,
  FITTED_ZOOM,
  scaleZoom,
  translateZoom,
  type Zoom,
} from "@/utils/mask/canvasGeometry";

const ZOOM_IN_FACTOR = 2.5;

/** Pinch, drag and double tap for a picture that is fitted to a viewport. */
export function useViewerZoom(layout: CanvasLayout): { zoom: SharedValue<Zoom>; gesture: ComposedGesture } {
  const zoom = useSharedValue(FITTED_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(layout, zoom.get(), scaleChange, { x: focalX, y: focalY }));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      zoom.set(translateZoom(layout, zoom.get(), { x: changeX, y: changeY }));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: spacing.xl,
    onActivate: ({ x, y }) => {
      const target =
        zoom.get().scale > 1 ? FITTED_ZOOM : scaleZoom(layout, zoom.get(), ZOOM_IN_FACTOR, { x, y });
      // The animation writes into its target, so it gets a copy.
      zoom.set(withTiming({ ...target }, { duration: durations.base }));
    },
  });

  return { zoom, gesture: useSimultaneousGestures(pinch, pan, doubleTap) };
}
