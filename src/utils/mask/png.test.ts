import * as fc from "fast-check";
import { decode, encode } from "fast-png";

import { listPixels, PROPERTY_OPTIONS, RASTER_SIZE, rasterArbitrary } from "@test/maskArbitraries";

import { decodeMaskPng, encodeMaskPng } from "./png";
import { createEmptyRaster } from "./raster";

test("the PNG is 1-bit grayscale at the photo's exact size", () => {
  const png = decode(encodeMaskPng(createEmptyRaster({ width: 1536, height: 1023 })));

  expect(png).toMatchObject({ width: 1536, height: 1023, depth: 1, channels: 1 });
});

test("marked pixels are white and the others black", () => {
  const bytesPerRow = Math.ceil(RASTER_SIZE.width / 8);
  const property = fc.property(rasterArbitrary, (raster) => {
    const { data } = decode(encodeMaskPng(raster));
    const mismatchedPixels = listPixels(raster).filter((isMarked, index) => {
      const [x, y] = [index % raster.width, Math.floor(index / raster.width)];
      return isMarked !== Boolean(data[y * bytesPerRow + (x >> 3)]! & (0x80 >> (x % 8)));
    });
    expect(mismatchedPixels).toHaveLength(0);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("decoding reverses encoding", () => {
  const property = fc.property(rasterArbitrary, (raster) => {
    expect(decodeMaskPng(encodeMaskPng(raster), RASTER_SIZE)).toEqual(raster);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("decoding ignores the padding bits at the end of a row", () => {
  const png = encode({ width: 5, height: 1, depth: 1, channels: 1, data: Uint8Array.of(0b0001_1101) });

  expect(decodeMaskPng(png, { width: 5, height: 1 }).markedPixelCount).toBe(2);
});

test("decoding rejects a mask of another size than the photo", () => {
  const png = encodeMaskPng(createEmptyRaster(RASTER_SIZE));

  expect(() => decodeMaskPng(png, { width: 41, height: 75 })).toThrow(
    "75x41 does not match photo size 41x75",
  );
});

test("decoding rejects a PNG that is not 1-bit", () => {
  const png = encode({ width: 1, height: 1, depth: 8, channels: 1, data: Uint8Array.of(255) });

  expect(() => decodeMaskPng(png, { width: 1, height: 1 })).toThrow("got depth 8");
});
