import * as fc from "fast-check";

import { listPixels, PROPERTY_OPTIONS, RASTER_SIZE, rasterArbitrary } from "@test/maskArbitraries";

import { createRasterPath } from "./svgPaths";

function countRectanglesPerPixel(path: string) {
  const counts = new Array<number>(RASTER_SIZE.width * RASTER_SIZE.height).fill(0);
  for (const match of path.matchAll(/M(\d+) (\d+)h(\d+)v(\d+)h-\3z/g)) {
    const [left, top, width, height] = match.slice(1).map(Number) as [number, number, number, number];
    for (let y = top; y < top + height; y += 1) {
      for (let x = left; x < left + width; x += 1) counts[y * RASTER_SIZE.width + x]! += 1;
    }
  }
  return counts;
}

test("the path covers each marked pixel once and no other", () => {
  const property = fc.property(rasterArbitrary, (raster) => {
    expect(countRectanglesPerPixel(createRasterPath(raster)).join()).toBe(
      listPixels(raster).map(Number).join(),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
