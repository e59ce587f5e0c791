import type { AppServices } from "@/services/appServices";
import type { DesignResponse } from "@/types/api";

import type { StoredFile } from "./pictureCache";
import type { Picture } from "./sharedFiles";

/** The phone has no copy of a picture and could not download one. */
export class PictureMissingError extends Error {}

/** Loads the first of `storageKeys` that is on the phone or can be downloaded. */
export async function loadFirstAvailableFile(
  { pictures }: AppServices,
  storageKeys: (string | null | undefined)[],
): Promise<StoredFile & { storageKey: string }> {
  for (const storageKey of storageKeys) {
    if (!storageKey) continue;
    const file = await pictures.loadFile(storageKey).catch(() => null);
    if (file) return { ...file, storageKey };
  }
  throw new PictureMissingError(`none of storageKeys=${storageKeys.join()} is available`);
}

export async function readResultPicture(
  services: AppServices,
  { resultKey }: DesignResponse,
): Promise<Picture> {
  const { fileName } = await loadFirstAvailableFile(services, [resultKey]);
  return {
    content: new Uint8Array(await services.files.readFile(fileName)),
    mimeType: fileName.endsWith(".png") ? "image/png" : "image/jpeg",
  };
}
