import type { Size } from "./draft";

export interface Point {
  x: number;
  y: number;
}

/** The marked spans of one pixel row, as ascending columns: `[start, end, start, end, ...]`, ends excluded. */
export type MaskRow = readonly number[];

/** A run-length encoded mask at the photo's size. Rasters are immutable and share their unchanged rows. */
export interface MaskRaster extends Size {
  rows: readonly MaskRow[];
  markedPixelCount: number;
}

/** A polyline with round caps and joins, in photo pixels. */
export interface Stroke {
  points: readonly Point[];
  radius: number;
}

export type MaskOperation =
  { kind: "brush" | "eraser"; stroke: Stroke } | { kind: "bitmap"; bitmap: MaskRaster } | { kind: "clear" };

export type EditorMode = "select" | "brush" | "eraser";
