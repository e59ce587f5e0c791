import { EXAMPLE_SURFACES } from "@/config/exampleSelections";
import type { DraftPhoto } from "@/types/draft";
import type { MaskRaster, Point } from "@/types/mask";
import { decodeBase64 } from "@/utils/decodeBase64";
import { decodeMaskPng } from "@/utils/mask/png";
import { isPixelMarked } from "@/utils/mask/raster";

import { getSelection } from "./api/selection";
import type { AppServices } from "./appServices";
import { withSourcePhotoId } from "./draftUpload";

function getBundledSurfaces(photo: DraftPhoto): string[] {
  return (photo.kind === "example" && EXAMPLE_SURFACES[photo.exampleKey]) || [];
}

export function hasBundledSurfaces(photo: DraftPhoto): boolean {
  return getBundledSurfaces(photo).length > 0;
}

/** Returns the first bundled surface of `photo` that contains `pixel`. */
export function findBundledSurface(photo: DraftPhoto, pixel: Point): MaskRaster | null {
  for (const base64Png of getBundledSurfaces(photo)) {
    const surface = decodeMaskPng(decodeBase64(base64Png), photo);
    if (isPixelMarked(surface, pixel)) return surface;
  }
  return null;
}

/** Asks the server for the surface at `pixel`. A photo file is uploaded first, so the caller needs consent. */
export async function requestSurface(
  services: AppServices,
  photo: DraftPhoto,
  pixel: Point,
): Promise<MaskRaster> {
  const content = await withSourcePhotoId(services, photo, (sourcePhotoId) =>
    getSelection(services.http, sourcePhotoId, pixel),
  );
  return decodeMaskPng(content, photo);
}
