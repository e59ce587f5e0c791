import { useSimultaneousGestures, useTapGesture } from "react-native-gesture-handler";
import { withTiming } from "react-native-reanimated";

import { durations, spacing } from "@/config/theme";
import { type CanvasLayout, FITTED_ZOOM, scaleZoom } from "@/utils/mask/canvasGeometry";

import { useZoomGesture, type ZoomGesture } from "./useZoomGesture";

const ZOOM_IN_FACTOR = 2.5;

/** Pinch, one-finger pan and double tap. */
export function useViewerZoom(layout: CanvasLayout): ZoomGesture {
  const { zoom, gesture } = useZoomGesture(layout, { minPanPointers: 1 });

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

  return { zoom, gesture: useSimultaneousGestures(gesture, doubleTap) };
}
