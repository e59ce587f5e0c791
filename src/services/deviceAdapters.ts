import { openSettings } from "expo-linking";

import { deviceFileStore } from "./files/deviceFileStore";
import { devicePhotoLibrary } from "./photoLibrary";
import { deviceSecureStorage } from "./secureStorage";
import { deviceShareSheet } from "./shareSheet";

/** The adapters that need no custom native module, so that they also run in Expo Go. */
export const deviceAdapters = {
  files: deviceFileStore,
  secureStorage: deviceSecureStorage,
  photoLibrary: devicePhotoLibrary,
  shareSheet: deviceShareSheet,
  createWebSocket: (url: string) => new WebSocket(url),
  openSettings,
};
