import type { deviceAdapters } from "@/services/deviceAdapters";
import { showToast } from "@/stores/toastStore";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { browserPhotoLibrary, browserShareSheet } from "./browserExports";
import { browserFileStore } from "./browserFileStore";

/** Stand-ins for the device adapters that a browser cannot run. */
export const browserAdapters: typeof deviceAdapters = {
  files: browserFileStore,
  secureStorage: AsyncStorage,
  photoLibrary: browserPhotoLibrary,
  shareSheet: browserShareSheet,
  createWebSocket: (url) => new WebSocket(url),
  async openSettings() {
    showToast({ tone: "success", message: "A phone opens its Settings app here" });
  },
};
