import type { Size } from "@/types/draft";
import type { MaskTile, Point, Stroke } from "@/types/mask";

import { SpanBuffer } from "./SpanBuffer";

/** Returns the first row and the row after the last whose centers lie between `top` and `bottom`. */
function getRowRange({ height }: Size, top: number, bottom: number): [number, number] {
  return [Math.max(0, Math.round(top)), Math.min(height, Math.round(bottom))];
}

function addDisc(buffer: SpanBuffer, center: Point, radius: number): void {
  const [startRow, endRow] = getRowRange(buffer.size, center.y - radius, center.y + radius);
  for (let y = startRow; y < endRow; y += 1) {
    const offsetY = y + 0.5 - center.y;
    const halfChord = Math.sqrt(radius * radius - offsetY * offsetY);
    buffer.addSpan(y, center.x - halfChord, center.x + halfChord);
  }
}

/** Adds the rectangle that joins the discs at `from` and `to`. */
function addSegment(buffer: SpanBuffer, from: Point, to: Point, radius: number): void {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length === 0) return;
  const cosine = (to.x - from.x) / length;
  const sine = (to.y - from.y) / length;
  const margin = radius * Math.abs(cosine);
  const [startRow, endRow] = getRowRange(
    buffer.size,
    Math.min(from.y, to.y) - margin,
    Math.max(from.y, to.y) + margin,
  );
  for (let y = startRow; y < endRow; y += 1) {
    // Where the row crosses the rectangle's two ends and two sides; infinite for edges parallel to the row.
    const offsetY = y + 0.5 - from.y;
    const nearEnd = (-offsetY * sine) / cosine;
    const farEnd = (length - offsetY * sine) / cosine;
    const firstSide = (offsetY * cosine - radius) / sine;
    const secondSide = (offsetY * cosine + radius) / sine;
    const left = Math.max(Math.min(nearEnd, farEnd), Math.min(firstSide, secondSide));
    const right = Math.min(Math.max(nearEnd, farEnd), Math.max(firstSide, secondSide));
    buffer.addSpan(y, from.x + left, from.x + right);
  }
}

/** Returns tiles that hold the pixels whose centers are within `radius` of the polyline. */
export function rasterizeStroke({ points, radius }: Stroke, size: Size): MaskTile[] {
  const buffer = new SpanBuffer(size);
  points.forEach((point, index) => {
    addSegment(buffer, points[index - 1] ?? point, point, radius);
    addDisc(buffer, point, radius);
  });
  return buffer.flushTiles();
}
