import type { PlatformServices } from "@/services/appServices";
import { deviceAdapters } from "@/services/deviceAdapters";
import { Platform } from "react-native";

import { FakeBillingService } from "./billing/FakeBillingService";
import { browserAdapters } from "./browser/browserAdapters";
import { getDevConfig } from "./devConfig";
import { getDevPasskeys } from "./devPasskeys";

export function createDevServices(): PlatformServices {
  return {
    ...(Platform.OS === "web" ? browserAdapters : deviceAdapters),
    apiUrl: getDevConfig().apiUrl,
    billing: new FakeBillingService(),
    passkeys: getDevPasskeys(),
  };
}
