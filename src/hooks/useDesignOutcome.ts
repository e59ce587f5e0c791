import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { setTrackedDesign, untrackDesign } from "@/stores/designIndexStore";
import type { DesignResponse } from "@/types/api";
import { isInProgress } from "@/utils/designStatus";

/**
 * For a screen that shows how `design` ends. While the screen is in front, `onSucceeded` takes the place of
 * the toast. After the user leaves, the design stays tracked.
 */
export function useDesignOutcome(
  design: DesignResponse | null | undefined,
  onSucceeded: (design: DesignResponse) => void,
): void {
  const isFocused = useIsFocused();

  const handleStatus = useEffectEvent(() => {
    if (!design) return;
    if (isInProgress(design)) {
      setTrackedDesign(design.id);
      return;
    }
    untrackDesign(design.id);
    if (design.status === "succeeded") onSucceeded(design);
  });

  useEffect(() => {
    if (isFocused) handleStatus();
  }, [isFocused, design?.id, design?.status]);
}
