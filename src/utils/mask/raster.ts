import type { Size } from "@/types/draft";
import type { MaskOperation, MaskRaster, MaskTile, Point } from "@/types/mask";

import { rasterizeStroke } from "./rasterizeStroke";
import { countBits, createEmptyTiles, EMPTY_TILE, getFirstTileIndex, TILE_SIZE } from "./tiles";

const MIN_COVERAGE = 0.005;

export function createEmptyRaster({ width, height }: Size): MaskRaster {
  return { width, height, tiles: createEmptyTiles({ width, height }), markedPixelCount: 0 };
}

/** Returns `raster` with the pixels that are set in `sourceTiles` changed to `isMarked`. */
export function writeTiles(
  raster: MaskRaster,
  sourceTiles: readonly MaskTile[],
  isMarked: boolean,
): MaskRaster {
  let changedPixelCount = 0;
  const tiles = raster.tiles.map((tile, tileIndex) => {
    const sourceTile = sourceTiles[tileIndex]!;
    if (sourceTile === EMPTY_TILE) return tile;
    let writtenTile = tile;
    for (let row = 0; row < TILE_SIZE; row += 1) {
      const changedBits = sourceTile[row]! & (isMarked ? ~tile[row]! : tile[row]!);
      if (changedBits === 0) continue;
      if (writtenTile === tile) writtenTile = tile.slice();
      writtenTile[row]! ^= changedBits;
      changedPixelCount += countBits(changedBits);
    }
    return writtenTile;
  });
  if (changedPixelCount === 0) return raster;
  const markedPixelCount = raster.markedPixelCount + (isMarked ? changedPixelCount : -changedPixelCount);
  return { ...raster, tiles, markedPixelCount };
}

/** Returns `raster` itself when `operation` changes no pixel. */
export function applyOperation(raster: MaskRaster, operation: MaskOperation): MaskRaster {
  switch (operation.kind) {
    case "brush":
    case "eraser":
      return writeTiles(raster, rasterizeStroke(operation.stroke, raster), operation.kind === "brush");
    case "bitmap":
      return writeTiles(raster, operation.bitmap.tiles, true);
    case "clear":
      return raster.markedPixelCount === 0 ? raster : createEmptyRaster(raster);
  }
}

export function isPixelMarked({ width, height, tiles }: MaskRaster, { x, y }: Point): boolean {
  if (x < 0 || x >= width || y < 0 || y >= height) return false;
  const word = tiles[getFirstTileIndex(width, y) + Math.floor(x / TILE_SIZE)]![y % TILE_SIZE]!;
  return (word & (0x80000000 >>> (x % TILE_SIZE))) !== 0;
}

export function hasMinimumCoverage({ width, height, markedPixelCount }: MaskRaster): boolean {
  return markedPixelCount / (width * height) >= MIN_COVERAGE;
}
