import type { Size } from "@/types/draft";

import { clamp } from "./clamp";

export const MAX_VIEWER_SCALE = 5;

/** A picture's scale, and the offset of its center from the viewport's center. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function limitOffset(offset: number, pictureLength: number, viewportLength: number): number {
  "worklet";
  const maxOffset = Math.max(0, (pictureLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Keeps the picture's edges from moving inside the viewport. `picture` is its size at scale 1. */
export function limitZoom({ scale, x, y }: Zoom, picture: Size, viewport: Size): Zoom {
  "worklet";
  return {
    scale,
    x: limitOffset(x, picture.width * scale, viewport.width),
    y: limitOffset(y, picture.height * scale, viewport.height),
  };
}

/** Scales by `factor` and keeps the point at (`focalX`, `focalY`), from the viewport's center, in place. */
export function scaleZoom(zoom: Zoom, factor: number, focalX: number, focalY: number): Zoom {
  "worklet";
  const scale = clamp(zoom.scale * factor, 1, MAX_VIEWER_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: focalX - (focalX - zoom.x) * ratio, y: focalY - (focalY - zoom.y) * ratio };
}
