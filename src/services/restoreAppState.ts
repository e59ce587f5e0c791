import { useDesignIndexStore } from "@/stores/designIndexStore";
import { useDraftStore } from "@/stores/draftStore";

import type { AppServices } from "./appServices";
import { restoreSession } from "./session/session";

/** Loads what the first screen needs from the phone's storage. */
export async function restoreAppState(services: AppServices): Promise<void> {
  await useDraftStore.persist.rehydrate();
  await useDesignIndexStore.persist.rehydrate();
  await restoreSession(services);
}
