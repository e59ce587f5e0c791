import type { Size } from "@/types/draft";
import type { Point } from "@/types/mask";
import { clamp } from "@/utils/clamp";

export const MAX_ZOOM_SCALE = 6;

export interface CanvasLayout {
  /** In screen points. */
  viewport: Size;
  /** In photo pixels. */
  photo: Size;
}

/** The photo's scale relative to its fitted size, and its center's offset from the viewport's, in points. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Returns the number of screen points per photo pixel. */
export function getDisplayScale({ viewport, photo }: CanvasLayout, zoomScale: number): number {
  "worklet";
  return zoomScale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
}

export function toPhotoPoint(layout: CanvasLayout, zoom: Zoom, viewportPoint: Point): Point {
  "worklet";
  const { viewport, photo } = layout;
  const displayScale = getDisplayScale(layout, zoom.scale);
  return {
    x: (viewportPoint.x - viewport.width / 2 - zoom.x) / displayScale + photo.width / 2,
    y: (viewportPoint.y - viewport.height / 2 - zoom.y) / displayScale + photo.height / 2,
  };
}

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  "worklet";
  const maxOffset = Math.max(0, (photoLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Moves the photo by `change`, but no edge of it further in than the viewport's edge. */
export function translateZoom(layout: CanvasLayout, zoom: Zoom, change: Point): Zoom {
  "worklet";
  const { viewport, photo } = layout;
  const displayScale = getDisplayScale(layout, zoom.scale);
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + change.x, photo.width * displayScale, viewport.width),
    y: clampOffset(zoom.y + change.y, photo.height * displayScale, viewport.height),
  };
}

/** Scales the photo by `factor` about `focalPoint`, which is in viewport coordinates. */
export function scaleZoom(layout: CanvasLayout, zoom: Zoom, factor: number, focalPoint: Point): Zoom {
  "worklet";
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const offsetFactor = 1 - scale / zoom.scale;
  const change = {
    x: (focalPoint.x - layout.viewport.width / 2 - zoom.x) * offsetFactor,
    y: (focalPoint.y - layout.viewport.height / 2 - zoom.y) * offsetFactor,
  };
  return translateZoom(layout, { ...zoom, scale }, change);
}

/** Returns the pixel that contains `point`, or null outside the photo. */
export function findPixel({ width, height }: Size, point: Point): Point | null {
  const x = Math.floor(point.x);
  const y = Math.floor(point.y);
  return x >= 0 && x < width && y >= 0 && y < height ? { x, y } : null;
}
