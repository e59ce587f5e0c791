import type { MaskRaster, MaskTile, Point } from "@/types/mask";

import { countTiles, EMPTY_TILE, getBitsFrom, TILE_SIZE } from "./tiles";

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

/** Returns SVG path data that fills exactly the marked pixels. Only tiles that are new are traced. */
export function createRasterPath({ width, tiles }: MaskRaster): string {
  const columnCount = countTiles(width);
  const paths = tiles.map((tile, index) => {
    let path = tilePaths.get(tile);
    if (path === undefined) {
      path = createTilePath(
        tile,
        TILE_SIZE * (index % columnCount),
        TILE_SIZE * Math.floor(index / columnCount),
      );
      tilePaths.set(tile, path);
    }
    return path;
  });
  return paths.join("");
}

/** Returns SVG path data for a stroke in progress. The first point is repeated so that a tap draws a dot. */
export function createPolylinePath(points: readonly Point[]): string {
  "worklet";
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates[0] ?? "0 0"}${coordinates.map((pair) => `L${pair}`).join("")}`;
}
