import { useQuery } from "@tanstack/react-query";

import { hasErrorCode } from "@/services/api/apiError";
import { getDesign } from "@/services/api/designs";
import type { AppServices } from "@/services/appServices";
import { removeLocalDesigns, getDesignQueryKey, recordDesign } from "@/services/designs/designUpdates";
import { useDesignIndexStore } from "@/stores/designIndexStore";
import { useSessionStore } from "@/stores/sessionStore";
import type { DesignResponse } from "@/types/api";
import { isInProgress } from "@/utils/designStatus";

import { useServices } from "./useServices";

export const POLL_INTERVAL_MS = 2_000;

export interface DesignState {
  /** Undefined until it has loaded; null if the server has no such design. */
  design: DesignResponse | null | undefined;
  /** True if the last read failed. Reading continues by itself. */
  hasReadFailed: boolean;
}

async function readDesign(
  services: AppServices,
  id: string,
  signal: AbortSignal,
): Promise<DesignResponse | null> {
  try {
    return recordDesign(services, await getDesign(services.http, id, signal));
  } catch (error) {
    // A link with a malformed id is an invalid request.
    if (!hasErrorCode(error, "not_found") && !hasErrorCode(error, "invalid_request")) throw error;
    removeLocalDesigns(services, [id]);
    return null;
  }
}

/**
 * Reads a design from the index at once and from the server behind it, and polls while it is in progress.
 * Polls never overlap, since react-query shares a request in flight. Only the server declares a timeout.
 */
export function useDesign(designId: string | null): DesignState {
  const services = useServices();
  const isSignedIn = useSessionStore((session) => session.userId !== null);
  const indexedDesign = useDesignIndexStore(({ designs }) => designs.find(({ id }) => id === designId));
  const isDeleted = useDesignIndexStore(({ deletedIds }) => deletedIds.some((id) => id === designId));
  const { data, isError, errorUpdateCount } = useQuery({
    queryKey: getDesignQueryKey(designId),
    queryFn: ({ signal }) => (designId ? readDesign(services, designId, signal) : null),
    enabled: isSignedIn && designId !== null && !isDeleted,
    refetchInterval: ({ state: { data: design } }) =>
      (design === undefined || (design !== null && isInProgress(design))) && POLL_INTERVAL_MS,
  });

  return {
    design: isDeleted || !isSignedIn ? null : (indexedDesign ?? data),
    // Without data, each new attempt clears `isError` while it runs.
    hasReadFailed: isError || (data === undefined && errorUpdateCount > 0),
  };
}
