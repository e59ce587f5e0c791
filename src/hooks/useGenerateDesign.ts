import { router } from "expo-router";

import { createDesignFromDraft } from "@/services/draftUpload";
import { markDraftSubmitted } from "@/stores/draftStore";
import { addRecentColor } from "@/stores/preferencesStore";
import type { DesignOptions, Tool } from "@/types/api";
import type { DraftMask, DraftPhoto } from "@/types/draft";

import type { Consent } from "./useConsent";
import { useNeedsPro } from "./useNeedsPro";
import { useServices } from "./useServices";
import { useStartDesign } from "./useStartDesign";

export interface ReadyDraft {
  tool: Tool;
  photo: DraftPhoto;
  mask: DraftMask | null;
}

export interface DesignGeneration {
  generateDesign: (options: DesignOptions) => Promise<void>;
  isStarting: boolean;
  error: Error | null;
}

export function useGenerateDesign(draft: ReadyDraft, consent: Consent): DesignGeneration {
  const services = useServices();
  const needsPro = useNeedsPro();
  const { startDesign, isStarting, error } = useStartDesign();

  async function generateDesign(options: DesignOptions): Promise<void> {
    // Without PRO nothing is uploaded: startDesign only opens the Paywall.
    if (!needsPro && !(await consent.requestConsent(draft.photo))) return;

    startDesign({
      identity: { draft, options },
      sendRequest: (idempotencyKey, signal) =>
        createDesignFromDraft(services, draft, { tool: draft.tool, options, idempotencyKey }, signal),
      onStarted: (design) => {
        markDraftSubmitted();
        if (options.colorHex) addRecentColor(options.colorHex);
        router.navigate(`/generating/${design.id}`);
      },
    });
  }

  return { generateDesign, isStarting, error };
}
