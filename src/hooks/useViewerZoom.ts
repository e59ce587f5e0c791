import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { durations, spacing } from "@/config/theme";
import type { Size } from "@/types/draft";
import { limitZoom, NO_ZOOM, scaleZoom, type Zoom } from "@/utils/viewerZoom";

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double tap for a picture of size `picture` that is centered in `viewport`. */
export function useViewerZoom(
  picture: Size,
  viewport: Size,
): { zoom: SharedValue<Zoom>; gesture: ComposedGesture } {
  const zoom = useSharedValue(NO_ZOOM);

  function computeZoom(factor: number, x: number, y: number): Zoom {
    "worklet";
    const scaled = scaleZoom(zoom.get(), factor, x - viewport.width / 2, y - viewport.height / 2);
    return limitZoom(scaled, picture, viewport);
  }

  const pinch = usePinchGesture({
    testID: "viewer-pinch",
    onUpdate: (event) => {
      zoom.set(computeZoom(event.scaleChange, event.focalX, event.focalY));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: (event) => {
      const { scale, x, y } = zoom.get();
      zoom.set(limitZoom({ scale, x: x + event.changeX, y: y + event.changeY }, picture, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: spacing.xl,
    onActivate: (event) => {
      const target = zoom.get().scale > 1 ? NO_ZOOM : computeZoom(DOUBLE_TAP_SCALE, event.x, event.y);
      zoom.set(withTiming({ ...target }, { duration: durations.base }));
    },
  });

  return { zoom, gesture: useSimultaneousGestures(pinch, pan, doubleTap) };
}
