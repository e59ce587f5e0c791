import { skipToken, useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";

import { EXAMPLE_IMAGES } from "@/config/examples";
import type { DraftPhoto } from "@/types/draft";

import { useServices } from "./useServices";
import { useStoredImage } from "./useStoredImage";

/** Returns the expo-image source of `photo`, or null while its file is loading or missing. */
export function useDraftPhotoSource(photo: DraftPhoto | null): ImageSource | number | null {
  const { files } = useServices();
  const fileName = photo?.kind === "file" ? photo.fileName : null;
  const { data: file } = useQuery({
    queryKey: ["draftFile", fileName],
    queryFn: fileName ? () => files.findFile(fileName) : skipToken,
    networkMode: "always",
  });
  const storedImage = useStoredImage(photo && "storageKey" in photo ? photo.storageKey : null);

  if (photo?.kind === "example") return EXAMPLE_IMAGES[photo.exampleKey];
  const uri = file?.uri ?? storedImage.uri;
  return uri ? { uri } : null;
}
