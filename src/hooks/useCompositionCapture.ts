import { type RefObject, useRef, useState } from "react";
import type { ViewInstance } from "react-native";

import { captureView } from "@/services/files/captureView";
import type { Picture } from "@/services/files/sharedFiles";
import { loadFirstAvailableFile } from "@/services/files/storedFiles";
import type { Composition, Panel } from "@/utils/composition";

import { useServices } from "./useServices";

const DISPLAY_TIMEOUT_MS = 20_000;

export interface CaptureRequest {
  composition: Composition;
  viewRef: RefObject<ViewInstance | null>;
  onPanelDisplayed: (panelIndex: number) => void;
}

interface CompositionCapture {
  capture: (composition: Composition) => Promise<Picture>;
  /** For OffscreenComposition, which the caller must render. */
  request: CaptureRequest | null;
}

/** Turns a composition into one picture on the phone, from cached files where it is offline. */
export function useCompositionCapture(): CompositionCapture {
  const services = useServices();
  const viewRef = useRef<ViewInstance>(null);
  const [request, setRequest] = useState<CaptureRequest | null>(null);

  async function loadPanel({ storageKey, previewKey, ...labels }: Panel): Promise<Panel> {
    const file = await loadFirstAvailableFile(services, [storageKey, previewKey]);
    return { ...labels, storageKey: file.storageKey };
  }

  function displayComposition(composition: Composition): Promise<void> {
    return new Promise((resolve, reject) => {
      const pendingIndexes = new Set(composition.panels.keys());
      const timer = setTimeout(
        () => reject(new Error(`${pendingIndexes.size} panels not displayed after ${DISPLAY_TIMEOUT_MS} ms`)),
        DISPLAY_TIMEOUT_MS,
      );

      function onPanelDisplayed(panelIndex: number): void {
        pendingIndexes.delete(panelIndex);
        if (pendingIndexes.size > 0) return;
        clearTimeout(timer);
        requestAnimationFrame(() => resolve());
      }

      setRequest({ composition, viewRef, onPanelDisplayed });
    });
  }

  async function capture(composition: Composition): Promise<Picture> {
    try {
      await displayComposition({
        ...composition,
        panels: await Promise.all(composition.panels.map(loadPanel)),
      });
      return await captureView(viewRef);
    } finally {
      setRequest(null);
    }
  }

  return { capture, request };
}
