import { decode, encode } from "fast-png";

import type { Size } from "@/types/draft";
import type { MaskRaster } from "@/types/mask";

import { createEmptyRaster, writeTiles } from "./raster";
import {
  countTiles,
  createEmptyTiles,
  getBitsFrom,
  getFirstTileIndex,
  setTileBits,
  TILE_SIZE,
} from "./tiles";

const BYTES_PER_WORD = TILE_SIZE / 8;

/** A PNG row is padded to a whole byte and a tile row to a whole word, so rows are copied through `rowBytes`. */
function createRowBuffer(width: number): { bytesPerRow: number; rowBytes: Uint8Array; rowWords: DataView } {
  const rowBytes = new Uint8Array(BYTES_PER_WORD * countTiles(width));
  return { bytesPerRow: Math.ceil(width / 8), rowBytes, rowWords: new DataView(rowBytes.buffer) };
}

/** Returns a 1-bit grayscale PNG: white for marked pixels, black elsewhere. */
export function encodeMaskPng({ width, height, tiles }: MaskRaster): Uint8Array<ArrayBuffer> {
  const { bytesPerRow, rowBytes, rowWords } = createRowBuffer(width);
  const columnCount = countTiles(width);
  const data = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y += 1) {
    const firstTileIndex = getFirstTileIndex(width, y);
    for (let column = 0; column < columnCount; column += 1) {
      rowWords.setUint32(BYTES_PER_WORD * column, tiles[firstTileIndex + column]![y % TILE_SIZE]!);
    }
    data.set(rowBytes.subarray(0, bytesPerRow), y * bytesPerRow);
  }
  return new Uint8Array(encode({ width, height, data, depth: 1, channels: 1 }));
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
  const { bytesPerRow, rowBytes, rowWords } = createRowBuffer(width);
  const columnCount = countTiles(width);
  const tiles = createEmptyTiles(photoSize);
  for (let y = 0; y < height; y += 1) {
    rowBytes.set(data.subarray(y * bytesPerRow, (y + 1) * bytesPerRow));
    const firstTileIndex = getFirstTileIndex(width, y);
    for (let column = 0; column < columnCount; column += 1) {
      const paddingBits = getBitsFrom(width - column * TILE_SIZE);
      setTileBits(
        tiles,
        firstTileIndex + column,
        y,
        rowWords.getUint32(BYTES_PER_WORD * column) & ~paddingBits,
      );
    }
  }
  return writeTiles(createEmptyRaster(photoSize), tiles, true);
}
