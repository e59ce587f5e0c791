import { regenerateDesign } from "@/services/api/designs";
import type { DesignResponse } from "@/types/api";

import { useServices } from "./useServices";
import { useStartDesign } from "./useStartDesign";

interface Regeneration {
  regenerate: () => void;
  isStarting: boolean;
  error: Error | null;
}

/** Starts a new design with the inputs of `designId`. */
export function useRegenerate(designId: string, onStarted: (design: DesignResponse) => void): Regeneration {
  const { http } = useServices();
  const { startDesign, isStarting, error } = useStartDesign();

  function regenerate(): void {
    startDesign({
      identity: designId,
      sendRequest: (idempotencyKey) => regenerateDesign(http, designId, idempotencyKey),
      onStarted,
    });
  }

  return { regenerate, isStarting, error };
}
