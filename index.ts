import { getApiUrl } from "@/config/environment";
import { registerApp } from "@/registerApp";
import { deviceAdapters } from "@/services/deviceAdapters";
import { devicePasskeys } from "@/services/passkeys/devicePasskeys";

import { createStoreBilling } from "./modules/store-billing";

registerApp({
  ...deviceAdapters,
  apiUrl: getApiUrl(),
  billing: createStoreBilling(),
  passkeys: devicePasskeys,
});
