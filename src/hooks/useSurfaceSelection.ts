import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/services/api/errorMessage";
import { findBundledSurface, hasBundledSurfaces, requestSurface } from "@/services/surfaceSelection";
import { useSessionStore } from "@/stores/sessionStore";
import type { DraftPhoto } from "@/types/draft";
import type { MaskRaster, Point } from "@/types/mask";
import { playSelectionHaptic } from "@/utils/haptics";

import { useConnectionStatus } from "./useConnectionStatus";
import { type Consent, useConsent } from "./useConsent";
import { useServices } from "./useServices";

export interface SurfaceSelection {
  /** Why Select cannot work on this photo at the moment. */
  unavailableReason: "signedOut" | "offline" | "unreachable" | null;
  /** Why the last tap marked nothing. */
  failureMessage: string | null;
  isSelecting: boolean;
  consent: Consent;
  selectSurface: (pixel: Point) => Promise<void>;
}

function useServerUnavailableReason(): SurfaceSelection["unavailableReason"] {
  const isSignedIn = useSessionStore((session) => session.userId !== null);
  const connectionStatus = useConnectionStatus();
  if (connectionStatus !== "online") return connectionStatus;
  return isSignedIn ? null : "signedOut";
}

export function useSurfaceSelection(
  photo: DraftPhoto,
  onSelected: (surface: MaskRaster) => void,
): SurfaceSelection {
  const { t } = useTranslation();
  const services = useServices();
  const consent = useConsent();
  const serverUnavailableReason = useServerUnavailableReason();
  const [pendingCount, setPendingCount] = useState(0);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const unavailableReason = hasBundledSurfaces(photo) ? null : serverUnavailableReason;

  function addSurface(surface: MaskRaster): void {
    playSelectionHaptic();
    onSelected(surface);
  }

  async function addServerSurface(pixel: Point): Promise<void> {
    setPendingCount((count) => count + 1);
    try {
      addSurface(await requestSurface(services, photo, pixel));
    } catch (error) {
      setFailureMessage(t("mask.selectionProblems.failed", { reason: getErrorMessage(error) }));
    }
    setPendingCount((count) => count - 1);
  }

  async function selectSurface(pixel: Point): Promise<void> {
    if (unavailableReason) return;
    setFailureMessage(null);
    const bundledSurface = findBundledSurface(photo, pixel);
    if (bundledSurface) {
      addSurface(bundledSurface);
    } else if (serverUnavailableReason) {
      setFailureMessage(t("mask.selectionProblems.noSurface"));
    } else if (await consent.requestConsent(photo)) {
      await addServerSurface(pixel);
    } else {
      setFailureMessage(t("mask.selectionProblems.declined"));
    }
  }

  return { unavailableReason, failureMessage, isSelecting: pendingCount > 0, consent, selectSurface };
}
