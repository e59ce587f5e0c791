import type { RefObject } from "react";
import type { ViewInstance } from "react-native";
import { captureRef } from "react-native-view-shot";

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
  const binaryText = atob(await captureRef(viewRef, options));
  return {
    content: new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index)),
    mimeType: "image/jpeg",
  };
}
