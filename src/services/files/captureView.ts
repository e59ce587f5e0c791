import type { RefObject } from "react";
import type { ViewInstance } from "react-native";
import { captureRef } from "react-native-view-shot";

import { decodeBase64 } from "@/utils/decodeBase64";

import type { Picture } from "./sharedFiles";

const JPEG_QUALITY = 0.9;

export async function captureView(viewRef: RefObject<ViewInstance | null>): Promise<Picture> {
  // The default iOS method returns a blank picture for a view that is larger than the screen.
  const options = {
    format: "jpg",
    quality: JPEG_QUALITY,
    result: "base64",
    useRenderInContext: true,
  } as const;
  return { content: decodeBase64(await captureRef(viewRef, options)), mimeType: "image/jpeg" };
}
