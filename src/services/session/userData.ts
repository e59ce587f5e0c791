import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";

import { useDesignIndexStore } from "@/stores/designIndexStore";
import { useDraftStore } from "@/stores/draftStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useUploadStore } from "@/stores/uploadStore";

import type { AppServices } from "../appServices";

import { HAS_LAUNCHED_KEY } from "./tokenStorage";

const OWNER_KEY = "data-owner";

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Every store that holds something of the user's must be listed here. */
function resetUserStores(): void {
  resetStore(useDraftStore);
  resetStore(useDesignIndexStore);
  resetStore(usePreferencesStore);
  resetStore(useUploadStore);
}

/** Removes all that the phone holds of a user, from memory first and then from disk. */
export async function clearUserData({ queryClient, files, pictures }: AppServices): Promise<void> {
  queryClient.clear();
  pictures.reset();
  resetUserStores();
  await files.deleteAllFiles();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== HAS_LAUNCHED_KEY));
}

/**
 * Hands the phone's data to `userId`, or to a visitor for null. A visitor's data is kept. Another user's is
 * cleared: it is left over when the tokens became unreadable or the app was killed during sign-out.
 */
export async function claimUserData(services: AppServices, userId: string | null): Promise<void> {
  const ownerId = await AsyncStorage.getItem(OWNER_KEY);
  if (ownerId !== null && ownerId !== userId) await clearUserData(services);
  if (userId !== null) await AsyncStorage.setItem(OWNER_KEY, userId);
}
