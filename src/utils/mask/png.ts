import { decode, encode } from "fast-png";

import type { Size } from "@/types/draft";
import type { MaskRaster, MaskRow } from "@/types/mask";

import { countRowPixels } from "./rows";

const FULL_BYTE = 0xff;

function getBytesPerRow(width: number): number {
  return Math.ceil(width / 8);
}

/** Sets bits `start` to `end` (excluded), counted from the most significant bit of `bits[0]`. */
function setBits(bits: Uint8Array, start: number, end: number): void {
  const firstByte = start >> 3;
  const lastByte = (end - 1) >> 3;
  const firstByteBits = FULL_BYTE >> (start & 7);
  const lastByteBits = FULL_BYTE << (7 - ((end - 1) & 7));
  if (firstByte === lastByte) {
    bits[firstByte]! |= firstByteBits & lastByteBits;
    return;
  }
  bits[firstByte]! |= firstByteBits;
  bits.fill(FULL_BYTE, firstByte + 1, lastByte);
  bits[lastByte]! |= lastByteBits;
}

/** Returns a 1-bit grayscale PNG: white for marked pixels, black elsewhere. */
export function encodeMaskPng({ width, height, rows }: MaskRaster): Uint8Array<ArrayBuffer> {
  const bytesPerRow = getBytesPerRow(width);
  const data = new Uint8Array(bytesPerRow * height);
  rows.forEach((row, y) => {
    const bitOffset = 8 * bytesPerRow * y;
    for (let index = 0; index < row.length; index += 2) {
      setBits(data, bitOffset + row[index]!, bitOffset + row[index + 1]!);
    }
  });
  return new Uint8Array(encode({ width, height, data, depth: 1, channels: 1 }));
}

function readRow(bytes: ArrayLike<number>, width: number): MaskRow {
  const row: number[] = [];
  let previousBit = 0;
  for (let byteIndex = 0; byteIndex < bytes.length; byteIndex += 1) {
    const byte = bytes[byteIndex]!;
    if (byte === previousBit * FULL_BYTE) continue;
    for (let x = 8 * byteIndex; x < Math.min(width, 8 * byteIndex + 8); x += 1) {
      const bit = (byte >> (7 - (x & 7))) & 1;
      if (bit !== previousBit) row.push(x);
      previousBit = bit;
    }
  }
  if (previousBit === 1) row.push(width);
  return row;
}

/** Reads a 1-bit grayscale PNG, the only mask format that the app and the server write. */
export function decodeMaskPng(content: Uint8Array, photoSize: Size): MaskRaster {
  const { width, height, depth, palette, data } = decode(content);
  if (depth !== 1 || palette) {
    throw new Error(
      `mask PNG must be 1-bit grayscale, got depth ${depth} and ${palette?.length ?? 0} palette entries`,
    );
  }
  if (width !== photoSize.width || height !== photoSize.height) {
    throw new Error(
      `mask size ${width}x${height} does not match photo size ${photoSize.width}x${photoSize.height}`,
    );
  }
  const bytesPerRow = getBytesPerRow(width);
  const rows = Array.from({ length: height }, (_, y) =>
    readRow(data.subarray(y * bytesPerRow, (y + 1) * bytesPerRow), width),
  );
  return { width, height, rows, markedPixelCount: rows.reduce((sum, row) => sum + countRowPixels(row), 0) };
}
