import { useDesignIndexStore } from "@/stores/designIndexStore";
import { useDraftStore } from "@/stores/draftStore";
import { usePreferencesStore } from "@/stores/preferencesStore";

import type { AppServices } from "./appServices";
import { restoreSession } from "./session/session";

/** Loads what the first screen needs from the phone's storage. */
export async function restoreAppState(services: AppServices): Promise<void> {
  await useDraftStore.persist.rehydrate();
  await useDesignIndexStore.persist.rehydrate();
  await usePreferencesStore.persist.rehydrate();
  await restoreSession(services);
}
