import { useQuery } from "@tanstack/react-query";

import { listRecentPhotos } from "@/services/api/photos";
import { useSessionStore } from "@/stores/sessionStore";
import type { SourcePhotoResponse } from "@/types/api";

import { useServices } from "./useServices";

/** The photos of the user's earlier designs. They are only a shortcut, so a failed request yields none. */
export function useRecentPhotos(): SourcePhotoResponse[] {
  const { http } = useServices();
  const userId = useSessionStore((session) => session.userId);
  const { data } = useQuery({
    queryKey: ["recentPhotos", userId],
    queryFn: () => listRecentPhotos(http),
    enabled: userId !== null,
    // A list kept from an earlier visit could offer a photo that was deleted with its design.
    gcTime: 0,
  });
  return data ?? [];
}
