import { listDesigns } from "@/services/api/designs";
import type { AppServices } from "@/services/appServices";
import { addIndexedDesigns, useDesignIndexStore } from "@/stores/designIndexStore";
import { useSessionStore } from "@/stores/sessionStore";
import type { DesignResponse } from "@/types/api";
import { coversDesigns } from "@/utils/designIndex";

import { removeLocalDesigns } from "./designUpdates";

export const PAGE_SIZE = 30;

/**
 * Reads the server's list from the newest design to the oldest indexed one, adds what is new and removes
 * what was deleted elsewhere. A design that is indexed while this runs is left alone.
 */
export async function syncDesignIndex(services: AppServices, signal?: AbortSignal): Promise<void> {
  const { userId } = useSessionStore.getState();
  const { designs: known } = useDesignIndexStore.getState();
  const fetched: DesignResponse[] = [];
  let cursor: string | null = null;
  do {
    const page = await listDesigns(services.http, { cursor, limit: PAGE_SIZE }, signal);
    fetched.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null && !coversDesigns(fetched, known));
  if (useSessionStore.getState().userId !== userId) return;

  const fetchedIds = new Set(fetched.map((design) => design.id));
  addIndexedDesigns(fetched);
  removeLocalDesigns(
    services,
    known.map((design) => design.id).filter((designId) => !fetchedIds.has(designId)),
  );
  useDesignIndexStore.setState({ nextCursor: cursor });
}

export async function loadNextIndexPage({ http }: AppServices): Promise<void> {
  const { userId } = useSessionStore.getState();
  const { nextCursor } = useDesignIndexStore.getState();
  if (nextCursor === null) return;
  const page = await listDesigns(http, { cursor: nextCursor, limit: PAGE_SIZE });
  if (useSessionStore.getState().userId !== userId) return;

  addIndexedDesigns(page.items);
  useDesignIndexStore.setState({ nextCursor: page.nextCursor });
}
