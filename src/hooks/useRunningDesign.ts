import { useDesignIndexStore } from "@/stores/designIndexStore";
import type { DesignResponse } from "@/types/api";
import { isInProgress } from "@/utils/designStatus";

import { useDesign } from "./useDesign";

/** Returns the user's design in progress, if there is one. */
export function useRunningDesign(): DesignResponse | null {
  const { design } = useDesign(useDesignIndexStore((index) => index.trackedDesignId));
  return design && isInProgress(design) ? design : null;
}
