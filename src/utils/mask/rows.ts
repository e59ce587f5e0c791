import type { MaskRow } from "@/types/mask";

export const EMPTY_ROW: MaskRow = [];

export function countRowPixels(row: MaskRow): number {
  let pixelCount = 0;
  for (let index = 0; index < row.length; index += 2) {
    pixelCount += row[index + 1]! - row[index]!;
  }
  return pixelCount;
}

/** Returns `row` with the pixels of `spans` set to `isMarked`. */
export function writeSpans(row: MaskRow, spans: MaskRow, isMarked: boolean): MaskRow {
  const result: number[] = [];
  let rowIndex = 0;
  let spanIndex = 0;
  while (rowIndex < row.length || spanIndex < spans.length) {
    const column = Math.min(row[rowIndex] ?? Infinity, spans[spanIndex] ?? Infinity);
    if (row[rowIndex] === column) rowIndex += 1;
    if (spans[spanIndex] === column) spanIndex += 1;
    // An odd count of boundaries up to `column` means that the column is inside a span.
    const isInsideResult = spanIndex % 2 === 1 ? isMarked : rowIndex % 2 === 1;
    if (isInsideResult !== (result.length % 2 === 1)) result.push(column);
  }
  return result;
}

export function isColumnMarked(row: MaskRow, column: number): boolean {
  return row.filter((boundary) => boundary <= column).length % 2 === 1;
}
