import { randomUUID } from "expo-crypto";

import type { FileStore, ImageMimeType } from "./fileStore";

const SHARED_FILE_PREFIX = "remaison-";
const NAME_SUFFIX_LENGTH = 8;

export interface Picture {
  content: Uint8Array<ArrayBuffer>;
  mimeType: ImageMimeType;
}

export async function deleteSharedFiles(files: FileStore): Promise<void> {
  const sharedFiles = await files.listFiles(SHARED_FILE_PREFIX);
  await Promise.all(sharedFiles.map(({ fileName }) => files.deleteFile(fileName)));
}

/**
 * Writes `picture` under a name that a recipient may see, and returns its URI. The file stays until the
 * next call, because on Android the receiving app reads it after the share sheet has closed.
 */
export async function writeSharedFile(files: FileStore, { content, mimeType }: Picture): Promise<string> {
  await deleteSharedFiles(files);
  const extension = mimeType === "image/png" ? "png" : "jpg";
  const fileName = `${SHARED_FILE_PREFIX}${randomUUID().slice(0, NAME_SUFFIX_LENGTH)}.${extension}`;
  return (await files.writeFile(fileName, content, mimeType)).uri;
}
