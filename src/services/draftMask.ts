import { queryOptions, skipToken, type UseQueryOptions } from "@tanstack/react-query";

import { setDraftMask } from "@/stores/draftStore";
import type { DraftMask, Size } from "@/types/draft";
import type { MaskRaster } from "@/types/mask";
import { decodeMaskPng, encodeMaskPng } from "@/utils/mask/png";

import type { AppServices } from "./appServices";
import { createDraftFileName } from "./draftFiles";

async function loadMaskRaster(services: AppServices, mask: DraftMask, photoSize: Size): Promise<MaskRaster> {
  const { fileName } = mask.kind === "file" ? mask : await services.pictures.loadFile(mask.storageKey);
  return decodeMaskPng(await services.files.readFile(fileName), photoSize);
}

export function getMaskRasterQuery(
  services: AppServices,
  mask: DraftMask | null,
  photoSize: Size | null,
): UseQueryOptions<MaskRaster> {
  return queryOptions<MaskRaster>({
    queryKey: ["maskRaster", mask],
    queryFn: mask && photoSize ? () => loadMaskRaster(services, mask, photoSize) : skipToken,
    staleTime: Infinity,
    networkMode: "always",
    // The editor recognizes the raster that it saved by identity.
    structuralSharing: false,
  });
}

/** Writes `raster` as a PNG file and makes it the draft's mask. */
export async function saveDraftMask(services: AppServices, raster: MaskRaster): Promise<void> {
  const mask: DraftMask = { kind: "file", fileName: createDraftFileName("png") };
  await services.files.writeFile(mask.fileName, encodeMaskPng(raster), "image/png");
  const query = getMaskRasterQuery(services, mask, raster);
  await services.queryClient.fetchQuery({ ...query, queryFn: () => raster });
  setDraftMask(mask);
}
