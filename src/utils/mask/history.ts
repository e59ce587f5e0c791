import type { MaskOperation, MaskRaster } from "@/types/mask";

import { applyOperation } from "./raster";

interface RasterStack {
  raster: MaskRaster;
  next: RasterStack | null;
}

/** The mask after each of its operations, in order, so that neither an edit nor an undo replays earlier ones. */
export interface MaskHistory {
  raster: MaskRaster;
  undoStack: RasterStack | null;
  redoStack: RasterStack | null;
}

export type HistoryAction =
  MaskOperation | { kind: "undo" } | { kind: "redo" } | { kind: "reset"; raster: MaskRaster };

export function createHistory(raster: MaskRaster): MaskHistory {
  return { raster, undoStack: null, redoStack: null };
}

export function reduceHistory(history: MaskHistory, action: HistoryAction): MaskHistory {
  const { raster, undoStack, redoStack } = history;
  switch (action.kind) {
    case "reset":
      return createHistory(action.raster);
    case "undo":
      if (!undoStack) return history;
      return { raster: undoStack.raster, undoStack: undoStack.next, redoStack: { raster, next: redoStack } };
    case "redo":
      if (!redoStack) return history;
      return { raster: redoStack.raster, undoStack: { raster, next: undoStack }, redoStack: redoStack.next };
    default: {
      const editedRaster = applyOperation(raster, action);
      if (editedRaster === raster) return history;
      return { raster: editedRaster, undoStack: { raster, next: undoStack }, redoStack: null };
    }
  }
}
