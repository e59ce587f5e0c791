import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_RECENT_COLOR_COUNT = 6;

interface Preferences {
  hasUploadConsent: boolean;
  /** Paint colors as hex values, newest first. */
  recentColors: string[];
}

const DEFAULT_PREFERENCES: Preferences = { hasUploadConsent: false, recentColors: [] };

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function grantUploadConsent(): void {
  usePreferencesStore.setState({ hasUploadConsent: true });
}

export function addRecentColor(colorHex: string): void {
  usePreferencesStore.setState(({ recentColors }) => ({
    recentColors: [...new Set([colorHex, ...recentColors])].slice(0, MAX_RECENT_COLOR_COUNT),
  }));
}
