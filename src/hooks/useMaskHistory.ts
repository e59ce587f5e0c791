import { type Dispatch, useReducer, useState } from "react";

import type { Size } from "@/types/draft";
import type { MaskRaster } from "@/types/mask";
import { createHistory, type HistoryAction, type MaskHistory, reduceHistory } from "@/utils/mask/history";
import { createEmptyRaster } from "@/utils/mask/raster";

/** Edits `savedRaster`, and resets the history when another screen replaces it. */
export function useMaskHistory(
  photoSize: Size,
  savedRaster: MaskRaster | undefined,
): [MaskHistory, Dispatch<HistoryAction>] {
  const getSavedRaster = (): MaskRaster => savedRaster ?? createEmptyRaster(photoSize);
  const [history, dispatch] = useReducer(reduceHistory, null, () => createHistory(getSavedRaster()));
  const [previousSavedRaster, setPreviousSavedRaster] = useState(savedRaster);

  if (savedRaster !== previousSavedRaster) {
    setPreviousSavedRaster(savedRaster);
    if (savedRaster !== history.raster) dispatch({ kind: "reset", raster: getSavedRaster() });
  }

  return [history, dispatch];
}
