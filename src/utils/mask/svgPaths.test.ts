import * as fc from "fast-check";

import type { Size } from "@/types/draft";
import type { Point } from "@/types/mask";
import { createStrokeArbitrary, listPixels, PROPERTY_OPTIONS } from "@test/maskArbitraries";

import { applyOperation, createEmptyRaster } from "./raster";
import { createBlockTracer } from "./svgPaths";

/** Two by two blocks, whose origins are 256 pixels apart. */
const SIZE = { width: 330, height: 300 };
const EMPTY_RASTER = createEmptyRaster(SIZE);

function listFilledPixels(paths: readonly string[], size: Size) {
  const pixels = new Array<boolean>(size.width * size.height).fill(false);
  for (const match of paths.join("").matchAll(/M(\d+) (\d+)h(\d+)v(\d+)h-\3z/g)) {
    const [left, top, width, height] = match.slice(1).map(Number) as [number, number, number, number];
    for (let y = top; y < top + height; y += 1) {
      pixels.fill(true, y * size.width + left, y * size.width + left + width);
    }
  }
  return pixels;
}

function createDiscRaster(center: Point) {
  return applyOperation(EMPTY_RASTER, { kind: "brush", stroke: { points: [center], radius: 10 } });
}

test("after any sequence of strokes, the paths fill exactly the marked pixels", () => {
  const operationsArbitrary = fc.array(
    fc.record({ kind: fc.constantFrom("brush", "brush", "eraser"), stroke: createStrokeArbitrary(SIZE) }),
    { maxLength: 5 },
  );
  const property = fc.property(operationsArbitrary, (operations) => {
    const traceBlocks = createBlockTracer(SIZE);
    let raster = EMPTY_RASTER;
    for (const operation of operations) {
      raster = applyOperation(raster, operation);
      traceBlocks(raster);
    }

    const filledPixels = listFilledPixels(traceBlocks(raster), SIZE);
    expect(listPixels(raster).findIndex((isMarked, index) => isMarked !== filledPixels[index])).toBe(-1);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 });
});

test("returning to an earlier raster restores its paths", () => {
  const traceBlocks = createBlockTracer(SIZE);
  const raster = createDiscRaster({ x: 100, y: 100 });
  const expectedPaths = traceBlocks(raster);
  traceBlocks(EMPTY_RASTER);

  expect(traceBlocks(raster)).toEqual(expectedPaths);
});

test("one path holds the pixels on every side of a corner between blocks", () => {
  const raster = createDiscRaster({ x: 256, y: 256 });

  const [firstPath] = createBlockTracer(SIZE)(raster);

  expect(listFilledPixels([firstPath!], SIZE).filter(Boolean)).toHaveLength(raster.markedPixelCount);
});
