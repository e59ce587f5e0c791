import * as fc from "fast-check";

import type { Size } from "@/types/draft";
import type { MaskOperation, MaskRaster, Stroke } from "@/types/mask";
import { applyOperation, createEmptyRaster, isPixelMarked } from "@/utils/mask/raster";

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };

/** Ends in partial tiles on both axes, and in a partial byte in each PNG row. */
export const RASTER_SIZE = { width: 75, height: 41 };

export function createNumberArbitrary(min: number, max: number) {
  // Quarter steps make exactly horizontal, vertical and repeated points likely.
  return fc.integer({ min: 4 * min, max: 4 * max }).map((quarterCount) => quarterCount / 4);
}

/** The points may lie up to 8 pixels outside a raster of the given size. */
export function createStrokeArbitrary({ width, height }: Size): fc.Arbitrary<Stroke> {
  const pointArbitrary = fc.record({
    x: createNumberArbitrary(-8, width + 8),
    y: createNumberArbitrary(-8, height + 8),
  });
  return fc.record({
    points: fc.array(pointArbitrary, { minLength: 1, maxLength: 6 }),
    radius: createNumberArbitrary(1, 20),
  });
}

export const strokeArbitrary = createStrokeArbitrary(RASTER_SIZE);

const strokeOperationArbitrary = fc.record({
  kind: fc.constantFrom("brush", "brush", "eraser"),
  stroke: strokeArbitrary,
});

export const rasterArbitrary = fc
  .array(strokeOperationArbitrary, { maxLength: 6 })
  .map((operations) => operations.reduce(applyOperation, createEmptyRaster(RASTER_SIZE)));

export const operationArbitrary: fc.Arbitrary<MaskOperation> = fc.oneof(
  { arbitrary: strokeOperationArbitrary, weight: 6 },
  { arbitrary: rasterArbitrary.map((bitmap) => ({ kind: "bitmap" as const, bitmap })), weight: 2 },
  { arbitrary: fc.constant({ kind: "clear" as const }), weight: 1 },
);

/** Returns one boolean per pixel, row by row. */
export function listPixels(raster: MaskRaster) {
  return Array.from({ length: raster.width * raster.height }, (_, index) =>
    isPixelMarked(raster, { x: index % raster.width, y: Math.floor(index / raster.width) }),
  );
}
