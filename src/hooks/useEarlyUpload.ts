import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { resolveSourcePhotoId } from "@/services/draftUpload";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useUploadStore } from "@/stores/uploadStore";
import type { DraftPhoto } from "@/types/draft";

import { useAccessLevel } from "./useAccount";
import { useConnectionStatus } from "./useConnectionStatus";
import type { Consent } from "./useConsent";
import { useServices } from "./useServices";

export interface EarlyUpload {
  /** The fraction sent, while an upload runs. */
  progress: number | undefined;
  error: Error | null;
  retry: () => void;
}

/** Uploads a subscriber's photo while they choose options, so that Generate does not wait for it. */
export function useEarlyUpload(photo: DraftPhoto, { requestConsent, isDeclined }: Consent): EarlyUpload {
  const services = useServices();
  const isFocused = useIsFocused();
  const isEntitled = useAccessLevel() === "pro";
  const isOnline = useConnectionStatus() === "online";
  const hasConsent = usePreferencesStore((preferences) => preferences.hasUploadConsent);
  const progress = useUploadStore((uploads) => (photo.kind === "file" ? uploads[photo.fileName] : undefined));
  const { mutate: upload, error } = useMutation({
    mutationFn: (draftPhoto: DraftPhoto) => resolveSourcePhotoId(services, draftPhoto),
  });
  const isUploadDue = photo.kind === "file" && isFocused && isEntitled && isOnline;

  useEffect(() => {
    if (!isUploadDue) return;
    if (hasConsent) {
      upload(photo);
    } else if (!isDeclined) {
      void requestConsent(photo);
    }
  }, [isUploadDue, hasConsent, isDeclined, photo, requestConsent, upload]);

  return { progress, error, retry: () => upload(photo) };
}
