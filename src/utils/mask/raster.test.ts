import * as fc from "fast-check";

import type { MaskRaster, Point, Stroke } from "@/types/mask";
import {
  listPixels,
  operationArbitrary,
  PROPERTY_OPTIONS,
  RASTER_SIZE,
  rasterArbitrary,
  strokeArbitrary,
} from "@test/maskArbitraries";

import { applyOperation, createEmptyRaster, hasMinimumCoverage } from "./raster";

const EMPTY_RASTER = createEmptyRaster(RASTER_SIZE);

function getSegmentDistance(point: Point, from: Point, to: Point) {
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const projection =
    ((point.x - from.x) * deltaX + (point.y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - from.x - fraction * deltaX, point.y - from.y - fraction * deltaY);
}

function getEdgeDistance({ points, radius }: Stroke, pixelIndex: number) {
  const center = {
    x: (pixelIndex % RASTER_SIZE.width) + 0.5,
    y: Math.floor(pixelIndex / RASTER_SIZE.width) + 0.5,
  };
  return (
    Math.min(...points.map((to, index) => getSegmentDistance(center, points[index - 1] ?? to, to))) - radius
  );
}

function applyBrush(raster: MaskRaster, stroke: Stroke) {
  return applyOperation(raster, { kind: "brush", stroke });
}

test("a stroke marks exactly the pixels whose centers are within its radius", () => {
  const property = fc.property(strokeArbitrary, (stroke) => {
    const mismatchedPixels = listPixels(applyBrush(EMPTY_RASTER, stroke)).filter((isMarked, index) => {
      const edgeDistance = getEdgeDistance(stroke, index);
      return Math.abs(edgeDistance) > 1e-9 && isMarked !== edgeDistance < 0;
    });
    expect(mismatchedPixels).toHaveLength(0);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ["vertical", { x: 10.5, y: 20.5 }, 4 * 15],
  ["horizontal", { x: 25.5, y: 5.5 }, 3 * 15],
])("a %s stroke through pixel centers has no gaps", (_, to, minPixelCount) => {
  const raster = applyBrush(EMPTY_RASTER, { points: [{ x: 10.5, y: 5.5 }, to], radius: 2 });

  expect(raster.markedPixelCount).toBeGreaterThan(minPixelCount);
});

test("a bitmap adds its pixels to those already marked", () => {
  const property = fc.property(rasterArbitrary, rasterArbitrary, (raster, bitmap) => {
    const bitmapPixels = listPixels(bitmap);
    const expectedPixels = listPixels(raster).map((isMarked, index) => isMarked || bitmapPixels[index]);
    expect(listPixels(applyOperation(raster, { kind: "bitmap", bitmap })).join()).toBe(expectedPixels.join());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("the eraser removes exactly the pixels that the same brush stroke would mark", () => {
  const property = fc.property(rasterArbitrary, strokeArbitrary, (raster, stroke) => {
    const strokePixels = listPixels(applyBrush(EMPTY_RASTER, stroke));
    const expectedPixels = listPixels(raster).map((isMarked, index) => isMarked && !strokePixels[index]);
    expect(listPixels(applyOperation(raster, { kind: "eraser", stroke })).join()).toBe(expectedPixels.join());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("markedPixelCount counts each pixel once, after overlaps and erasing", () => {
  const property = fc.property(fc.array(operationArbitrary), (operations) => {
    const raster = operations.reduce(applyOperation, EMPTY_RASTER);
    expect(raster.markedPixelCount).toBe(listPixels(raster).filter(Boolean).length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("repeating an operation returns the same raster", () => {
  const property = fc.property(rasterArbitrary, operationArbitrary, (raster, operation) => {
    const editedRaster = applyOperation(raster, operation);
    expect(applyOperation(editedRaster, operation)).toBe(editedRaster);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("clear leaves an empty raster", () => {
  const property = fc.property(rasterArbitrary, (raster) => {
    expect(applyOperation(raster, { kind: "clear" })).toEqual(EMPTY_RASTER);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [4_999, false],
  [5_000, true],
])("with %i of a million pixels marked, the minimum coverage is met: %s", (markedPixelCount, isMet) => {
  const raster = { ...createEmptyRaster({ width: 1000, height: 1000 }), markedPixelCount };

  expect(hasMinimumCoverage(raster)).toBe(isMet);
});
