import type { MaskRaster, MaskRow, Point } from "@/types/mask";

const rowPaths = new WeakMap<MaskRow, string>();

/** Draws a row's spans as rectangles, then moves down one row. Being relative, the result can be cached by row. */
function createRowPath(row: MaskRow): string {
  let path = "";
  let penX = 0;
  for (let index = 0; index < row.length; index += 2) {
    const start = row[index]!;
    path += `m${start - penX} 0H${row[index + 1]}v1H${start}z`;
    penX = start;
  }
  return `${path}m${-penX} 1`;
}

function getRowPath(row: MaskRow): string {
  let path = rowPaths.get(row);
  if (path === undefined) {
    path = createRowPath(row);
    rowPaths.set(row, path);
  }
  return path;
}

/** Returns SVG path data that fills exactly the marked pixels. */
export function createRasterPath({ rows }: MaskRaster): string {
  return `M0 0${rows.map(getRowPath).join("")}`;
}

/** Returns SVG path data for a stroke in progress. The first point is repeated so that a tap draws a dot. */
export function createPolylinePath(points: readonly Point[]): string {
  "worklet";
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates[0] ?? "0 0"}${coordinates.map((pair) => `L${pair}`).join("")}`;
}
