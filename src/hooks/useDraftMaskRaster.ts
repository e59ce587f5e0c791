import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getMaskRasterQuery } from "@/services/draftMask";
import { useDraftStore } from "@/stores/draftStore";
import type { MaskRaster } from "@/types/mask";

import { useServices } from "./useServices";

/** Decodes the draft's mask. `data` is undefined while the draft has none. */
export function useDraftMaskRaster(): UseQueryResult<MaskRaster> {
  const photo = useDraftStore((draft) => draft.photo);
  const mask = useDraftStore((draft) => draft.mask);
  return useQuery(getMaskRasterQuery(useServices(), mask, photo));
}
