import { useQuery } from "@tanstack/react-query";

import { listDesigns } from "@/services/api/designs";
import { addIndexedDesigns, useDesignIndexStore } from "@/stores/designIndexStore";
import type { DesignResponse } from "@/types/api";

import { useServices } from "./useServices";

const MAX_FETCHED_VERSIONS = 50;

/** Returns every design of the photo that `design` was made from, itself included, newest first. */
export function useVersions({ sourcePhotoId }: DesignResponse): DesignResponse[] {
  const { http } = useServices();
  const designs = useDesignIndexStore((index) => index.designs);

  // Older versions may be beyond the pages that Recents has loaded.
  useQuery({
    queryKey: ["versions", sourcePhotoId],
    queryFn: async ({ signal }) => {
      const { items } = await listDesigns(http, { sourcePhotoId, limit: MAX_FETCHED_VERSIONS }, signal);
      addIndexedDesigns(items);
      return null;
    },
  });

  return designs.filter((design) => design.sourcePhotoId === sourcePhotoId);
}
