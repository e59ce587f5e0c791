import type { AppServices } from "@/services/appServices";

import type { StoredFile } from "./pictureCache";
import type { Picture } from "./sharedFiles";

/** Resolves to the phone's copy of the server's file at `storageKey`, downloading it if needed. */
export function loadStoredFile({ pictures }: AppServices, storageKey: string): Promise<StoredFile> {
  return pictures.loadFile(storageKey);
}

export async function readStoredPicture(services: AppServices, storageKey: string): Promise<Picture> {
  const { fileName } = await loadStoredFile(services, storageKey);
  return {
    content: new Uint8Array(await services.files.readFile(fileName)),
    mimeType: storageKey.endsWith(".png") ? "image/png" : "image/jpeg",
  };
}
