import type { Size } from "./draft";

export interface Point {
  x: number;
  y: number;
}

/** 32 by 32 pixels: one word per row, with the leftmost pixel in the most significant bit. */
export type MaskTile = Uint32Array;

/** A bitmap at the photo's size, as tiles in row-major order. Rasters are immutable and share unchanged tiles. */
export interface MaskRaster extends Size {
  tiles: readonly MaskTile[];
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
