import { createStoreBilling } from "./modules/store-billing";

import { getApiUrl } from "@/config/environment";
import { registerApp } from "@/registerApp";
import { deviceAdapters } from "@/services/deviceAdapters";
import { devicePasskeys } from "@/services/passkeys/devicePasskeys";

registerApp({
  ...deviceAdapters,
  apiUrl: getApiUrl(),
  billing: createStoreBilling(),
  passkeys: devicePasskeys,
});
