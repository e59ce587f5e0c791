import type { Size } from "@/types/draft";
import type { MaskTile } from "@/types/mask";

/** The bit count of the word that holds one row of a tile. */
export const TILE_SIZE = 32;

export const EMPTY_TILE: MaskTile = new Uint32Array(TILE_SIZE);

/** Returns the number of tiles that cover `pixelCount` pixels along one axis. */
export function countTiles(pixelCount: number): number {
  return Math.ceil(pixelCount / TILE_SIZE);
}

export function createEmptyTiles({ width, height }: Size): MaskTile[] {
  return new Array<MaskTile>(countTiles(width) * countTiles(height)).fill(EMPTY_TILE);
}

/** Returns the index of the leftmost tile that holds part of pixel row `y`. */
export function getFirstTileIndex(width: number, y: number): number {
  return Math.floor(y / TILE_SIZE) * countTiles(width);
}

/** Returns a word whose bits are set from column `column` (0 to 32) to the tile's right edge. */
export function getBitsFrom(column: number): number {
  return column >= TILE_SIZE ? 0 : -1 >>> Math.max(0, column);
}

/** Sets `bits` in pixel row `y` of `tiles[tileIndex]`. Only for tiles that no raster shares yet. */
export function setTileBits(tiles: MaskTile[], tileIndex: number, y: number, bits: number): void {
  if (bits === 0) return;
  if (tiles[tileIndex] === EMPTY_TILE) tiles[tileIndex] = new Uint32Array(TILE_SIZE);
  tiles[tileIndex]![y % TILE_SIZE]! |= bits;
}

/** The parallel population count: sums bits in pairs, then in nibbles, then in bytes. */
export function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
