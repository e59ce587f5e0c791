import type { Size } from "@/types/draft";
import type { MaskOperation, MaskRaster, MaskRow, Point } from "@/types/mask";

import { rasterizeStroke } from "./rasterizeStroke";
import { countRowPixels, EMPTY_ROW, isColumnMarked, writeSpans } from "./rows";

const MIN_COVERAGE = 0.005;

export function createEmptyRaster({ width, height }: Size): MaskRaster {
  return { width, height, rows: new Array<MaskRow>(height).fill(EMPTY_ROW), markedPixelCount: 0 };
}

function writeRows(raster: MaskRaster, spanRows: readonly MaskRow[], isMarked: boolean): MaskRaster {
  let { markedPixelCount } = raster;
  const rows = raster.rows.map((row, y) => {
    const spans = spanRows[y]!;
    if (spans.length === 0) return row;
    const writtenRow = writeSpans(row, spans, isMarked);
    const pixelCountChange = countRowPixels(writtenRow) - countRowPixels(row);
    markedPixelCount += pixelCountChange;
    return pixelCountChange === 0 ? row : writtenRow;
  });
  return markedPixelCount === raster.markedPixelCount ? raster : { ...raster, rows, markedPixelCount };
}

/** Returns `raster` itself when `operation` changes no pixel. */
export function applyOperation(raster: MaskRaster, operation: MaskOperation): MaskRaster {
  switch (operation.kind) {
    case "brush":
    case "eraser":
      return writeRows(raster, rasterizeStroke(operation.stroke, raster), operation.kind === "brush");
    case "bitmap":
      return writeRows(raster, operation.bitmap.rows, true);
    case "clear":
      return writeRows(raster, raster.rows, false);
  }
}

export function isPixelMarked({ rows }: MaskRaster, { x, y }: Point): boolean {
  return isColumnMarked(rows[y] ?? EMPTY_ROW, x);
}

export function hasMinimumCoverage({ width, height, markedPixelCount }: MaskRaster): boolean {
  return markedPixelCount / (width * height) >= MIN_COVERAGE;
}
