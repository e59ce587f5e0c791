import { Platform } from "react-native";

import type { PlatformServices } from "@/services/appServices";
import { deviceAdapters } from "@/services/deviceAdapters";

import { browserAdapters } from "./browser/browserAdapters";
import { getDevConfig } from "./devConfig";

export function createDevServices(): PlatformServices {
  return {
    ...(Platform.OS === "web" ? browserAdapters : deviceAdapters),
    apiUrl: getDevConfig().apiUrl,
  };
}
