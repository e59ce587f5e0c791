import { openSettings } from "expo-linking";

import { deviceFileStore } from "./files/deviceFileStore";
import { deviceSecureStorage } from "./secureStorage";

/** The adapters that need no custom native module, so that they also run in Expo Go. */
export const deviceAdapters = {
  files: deviceFileStore,
  secureStorage: deviceSecureStorage,
  openSettings,
};
