import { useState } from "react";

import { createDesign } from "@/services/api/designs";
import { addRecentColor } from "@/stores/preferencesStore";
import type { DesignResponse } from "@/types/api";
import { isInProgress } from "@/utils/designStatus";

import { useDesign } from "./useDesign";
import { useDesignOutcome } from "./useDesignOutcome";
import { useServices } from "./useServices";
import { useStartDesign } from "./useStartDesign";

export interface Repaint {
  tryColor: (colorHex: string) => void;
  /** The color that is being painted, if any. */
  pendingColorHex: string | null;
  /** Why the design did not start. */
  startError: Error | null;
  hasFailed: boolean;
}

/** Paints the mask of `design` in another color, and calls `showVersion` with the result. */
export function useRepaint(
  design: DesignResponse,
  versions: DesignResponse[],
  showVersion: (version: DesignResponse) => void,
): Repaint {
  const { http } = useServices();
  const { startDesign, isStarting, error } = useStartDesign();
  const [requestedColorHex, setRequestedColorHex] = useState<string | null>(null);
  const [repaintedId, setRepaintedId] = useState<string | null>(null);
  const { design: repainted } = useDesign(repaintedId);
  const isPending = isStarting || Boolean(repainted && isInProgress(repainted));

  useDesignOutcome(repainted, (paintedDesign) => {
    setRepaintedId(null);
    showVersion(paintedDesign);
  });

  function tryColor(colorHex: string): void {
    if (isPending) return;
    const { tool, sourcePhotoId, maskId } = design;
    const { finish } = design.options;
    const existingVersion = versions.find(
      (version) =>
        version.maskId === maskId &&
        version.options.finish === finish &&
        version.options.colorHex === colorHex,
    );
    setRepaintedId(null);
    if (existingVersion) {
      showVersion(existingVersion);
      return;
    }

    const request = { tool, sourcePhotoId, maskId, options: { colorHex, finish } };
    setRequestedColorHex(colorHex);
    startDesign({
      identity: request,
      sendRequest: (idempotencyKey) => createDesign(http, { ...request, idempotencyKey }),
      onStarted: ({ id }) => {
        addRecentColor(colorHex);
        setRepaintedId(id);
      },
    });
  }

  return {
    tryColor,
    pendingColorHex: isPending ? requestedColorHex : null,
    startError: error,
    hasFailed: repainted?.status === "failed",
  };
}
