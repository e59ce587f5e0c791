import { number, object, ValidationError } from "yup";

import type { Size } from "@/types/draft";

export const MAX_PHOTO_SIDE = 1536;
const MIN_PHOTO_SIDE = 512;
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export type PhotoProblem =
  "tooSmall" | "panorama" | "tooLarge" | "unreadable" | "libraryDenied" | "cameraDenied" | "captureFailed";

// Each message is the PhotoProblem to report, in order of precedence.
const photoSchema = object({
  originalShortSide: number().min(MIN_PHOTO_SIDE, "tooSmall"),
  shortSide: number().min(MIN_PHOTO_SIDE, "panorama"),
  sizeBytes: number().max(MAX_UPLOAD_BYTES, "tooLarge"),
});

function getShortSide({ width, height }: Size): number {
  return Math.min(width, height);
}

/** Validates a photo after downscaling. `originalSize` only tells a panorama from a photo that was always too small. */
export function findPhotoProblem(
  photo: Size & { sizeBytes: number },
  originalSize: Size,
): PhotoProblem | null {
  const shortSide = getShortSide(photo);
  // The picker reports a size of 0 when the system does not provide one.
  const originalShortSide = Math.max(shortSide, getShortSide(originalSize));
  try {
    photoSchema.validateSync(
      { originalShortSide, shortSide, sizeBytes: photo.sizeBytes },
      { abortEarly: false },
    );
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.errors[0] as PhotoProblem;
  }
}
