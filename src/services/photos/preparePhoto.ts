import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

import type { PhotoFile, Size } from "@/types/draft";
import { findPhotoProblem, MAX_PHOTO_SIDE, type PhotoProblem } from "@/utils/photoValidation";

import { createDraftFileName } from "../draftFiles";
import type { FileStore } from "../files/fileStore";

const JPEG_QUALITY = 0.9;

/** A photo as the picker or the camera returns it. */
export interface OriginalPhoto extends Size {
  uri: string;
}

export type PhotoResult = { photo: PhotoFile } | { problem: PhotoProblem };

/** Decoding applies the EXIF orientation and never upscales. Encoding drops all metadata, GPS included. */
async function encodeJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_PHOTO_SIDE, maxHeight: MAX_PHOTO_SIDE });
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => image.release());
}

/** The picker and the camera leave a full-size copy, with its metadata, in the app's cache directory. */
async function deleteOriginal(files: FileStore, uri: string): Promise<void> {
  const fileName = createDraftFileName("jpg");
  await files.importFile(fileName, uri);
  await files.deleteFile(fileName);
}

/** Stores a downscaled JPEG copy of `original`. Rejects if it cannot be decoded: the original is never used as is. */
export async function preparePhoto(
  files: FileStore,
  original: OriginalPhoto,
  origin: PhotoFile["origin"],
): Promise<PhotoResult> {
  const { uri, width, height } = await encodeJpeg(original.uri).finally(() =>
    deleteOriginal(files, original.uri),
  );
  const fileName = createDraftFileName("jpg");
  const { sizeBytes } = await files.importFile(fileName, uri);
  const problem = findPhotoProblem({ width, height, sizeBytes }, original);
  if (problem) {
    await files.deleteFile(fileName);
    return { problem };
  }
  return { photo: { kind: "file", origin, fileName, width, height } };
}
