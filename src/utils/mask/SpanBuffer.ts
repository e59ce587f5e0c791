import type { Size } from "@/types/draft";
import type { MaskTile } from "@/types/mask";

import { createEmptyTiles, getBitsFrom, getFirstTileIndex, setTileBits, TILE_SIZE } from "./tiles";

/** Turns horizontal spans into tiles. A stroke's spans in one row mostly overlap, so they are merged first. */
export class SpanBuffer {
  private readonly tiles: MaskTile[];
  private readonly pendingStarts: Int32Array;
  private readonly pendingEnds: Int32Array;

  constructor(readonly size: Size) {
    this.tiles = createEmptyTiles(size);
    this.pendingStarts = new Int32Array(size.height);
    this.pendingEnds = new Int32Array(size.height);
  }

  /** Marks the pixels of row `y` whose centers lie between `left` and `right`. */
  addSpan(y: number, left: number, right: number): void {
    const start = Math.max(0, Math.round(left));
    const end = Math.min(this.size.width, Math.round(right));
    // Negated so that it also skips NaN, which a row along a rectangle's edge produces.
    if (!(start < end)) return;
    const { pendingStarts, pendingEnds } = this;
    if (start > pendingEnds[y]! || end < pendingStarts[y]!) {
      this.flushRow(y);
      pendingStarts[y] = start;
      pendingEnds[y] = end;
      return;
    }
    if (start < pendingStarts[y]!) pendingStarts[y] = start;
    if (end > pendingEnds[y]!) pendingEnds[y] = end;
  }

  /** Writes the pending spans and returns the tiles. */
  flushTiles(): MaskTile[] {
    for (let y = 0; y < this.size.height; y += 1) this.flushRow(y);
    return this.tiles;
  }

  private flushRow(y: number): void {
    const start = this.pendingStarts[y]!;
    const end = this.pendingEnds[y]!;
    for (let column = Math.floor(start / TILE_SIZE); column * TILE_SIZE < end; column += 1) {
      const left = column * TILE_SIZE;
      const bits = getBitsFrom(start - left) & ~getBitsFrom(end - left);
      setTileBits(this.tiles, getFirstTileIndex(this.size.width, y) + column, y, bits);
    }
  }
}
