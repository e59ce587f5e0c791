import { useCallback, useState } from "react";

import { grantUploadConsent, usePreferencesStore } from "@/stores/preferencesStore";
import type { DraftPhoto } from "@/types/draft";

export interface Consent {
  isSheetOpen: boolean;
  isDeclined: boolean;
  /** Resolves to true when `photo` may go to the server, after asking the user if needed. */
  requestConsent: (photo: DraftPhoto) => Promise<boolean>;
  answerRequest: (isAccepted: boolean) => void;
}

/** Pass the result to UploadConsentSheet. */
export function useConsent(): Consent {
  const [pendingRequest, setPendingRequest] = useState<{ resolve: (isAccepted: boolean) => void } | null>(
    null,
  );
  const [isDeclined, setIsDeclined] = useState(false);

  const requestConsent = useCallback(async (photo: DraftPhoto) => {
    if (photo.kind !== "file" || usePreferencesStore.getState().hasUploadConsent) return true;
    return new Promise<boolean>((resolve) => setPendingRequest({ resolve }));
  }, []);

  function answerRequest(isAccepted: boolean): void {
    if (!pendingRequest) return;
    if (isAccepted) grantUploadConsent();
    setIsDeclined(!isAccepted);
    setPendingRequest(null);
    pendingRequest.resolve(isAccepted);
  }

  return { isSheetOpen: pendingRequest !== null, isDeclined, requestConsent, answerRequest };
}
