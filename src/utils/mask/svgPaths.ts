import type { Size } from "@/types/draft";
import type { MaskRaster, MaskTile, Point } from "@/types/mask";

import { countTiles, createEmptyTiles, EMPTY_TILE, getBitsFrom, TILE_SIZE } from "./tiles";

/** The distance between the origins of neighboring blocks, in tiles. */
const BLOCK_STRIDE = 8;

// Apart from EMPTY_TILE, a tile only ever appears at one position, so its path can hold absolute coordinates.
const tilePaths = new WeakMap<MaskTile, string>([[EMPTY_TILE, ""]]);

/** Draws one rectangle for each run of set bits, extended down over identical rows. */
function createTilePath(tile: MaskTile, left: number, top: number): string {
  const rectangles: string[] = [];
  let firstRow = 0;
  for (let nextRow = 1; nextRow <= TILE_SIZE; nextRow += 1) {
    let bits = tile[firstRow]!;
    if (tile[nextRow] === bits) continue;
    while (bits !== 0) {
      const start = Math.clz32(bits);
      const end = Math.clz32(~bits & getBitsFrom(start));
      rectangles.push(
        `M${left + start} ${top + firstRow}h${end - start}v${nextRow - firstRow}h${start - end}z`,
      );
      bits &= getBitsFrom(end);
    }
    firstRow = nextRow;
  }
  return rectangles.join("");
}

function getTilePath({ width, tiles }: MaskRaster, tileIndex: number): string {
  const tile = tiles[tileIndex]!;
  let path = tilePaths.get(tile);
  if (path === undefined) {
    const columnCount = countTiles(width);
    const left = TILE_SIZE * (tileIndex % columnCount);
    const top = TILE_SIZE * Math.floor(tileIndex / columnCount);
    path = createTilePath(tile, left, top);
    tilePaths.set(tile, path);
  }
  return path;
}

/** Splits the tiles along one axis into ranges. Each range also holds the first tile of the next one. */
function listBlockRanges(tileCount: number): number[][] {
  return Array.from({ length: Math.ceil(tileCount / BLOCK_STRIDE) }, (_, blockIndex) => {
    const start = blockIndex * BLOCK_STRIDE;
    return Array.from(
      { length: Math.min(BLOCK_STRIDE + 1, tileCount - start) },
      (_, offset) => start + offset,
    );
  });
}

/** Returns each block's tile indexes. Blocks overlap, because antialiasing leaves a seam between abutting paths. */
function listBlocks({ width, height }: Size): number[][] {
  const columnCount = countTiles(width);
  return listBlockRanges(countTiles(height)).flatMap((rows) =>
    listBlockRanges(columnCount).map((columns) =>
      rows.flatMap((row) => columns.map((column) => row * columnCount + column)),
    ),
  );
}

/**
 * Returns a function that converts a raster of `size` into SVG path data, one string per block. Together the paths
 * fill exactly the marked pixels. A block is rebuilt only if one of its tiles has changed since the previous call.
 */
export function createBlockTracer(size: Size): (raster: MaskRaster) => readonly string[] {
  const blocks = listBlocks(size);
  let tracedTiles: readonly MaskTile[] = createEmptyTiles(size);
  let blockPaths = blocks.map(() => "");

  return function traceBlocks(raster) {
    blockPaths = blocks.map((tileIndexes, blockIndex) =>
      tileIndexes.every((tileIndex) => raster.tiles[tileIndex] === tracedTiles[tileIndex])
        ? blockPaths[blockIndex]!
        : tileIndexes.map((tileIndex) => getTilePath(raster, tileIndex)).join(""),
    );
    tracedTiles = raster.tiles;
    return blockPaths;
  };
}

/** Returns SVG path data for a stroke in progress. The first point is repeated so that a tap draws a dot. */
export function createPolylinePath(points: readonly Point[]): string {
  "worklet";
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates[0] ?? "0 0"}${coordinates.map((pair) => `L${pair}`).join("")}`;
}
