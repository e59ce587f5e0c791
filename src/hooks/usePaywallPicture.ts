import type { ImageProps } from "expo-image";

import { SHOWCASES } from "@/config/showcases";
import { useDesignIndexStore } from "@/stores/designIndexStore";
import { useDraftStore } from "@/stores/draftStore";

import { useDraftPhotoSource } from "./useDraftPhotoSource";
import { useStoredImage } from "./useStoredImage";

/** The draft's photo, else the last design, else a showcase picture. */
export function usePaywallPicture(): ImageProps["source"] {
  const draftPhoto = useDraftStore((draft) => draft.photo);
  const draftSource = useDraftPhotoSource(draftPhoto);
  const lastResultKey = useDesignIndexStore((index) => index.designs[0]?.resultKey ?? null);
  const lastResult = useStoredImage(draftPhoto ? null : lastResultKey);
  return draftSource ?? lastResult.uri ?? SHOWCASES.interior.after;
}
