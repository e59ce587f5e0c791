import { create, get, isSupported } from "react-native-passkeys";

import type { PasskeyService } from "./passkeyService";

// The library reports a cancellation in `code` on iOS, in `message` on Android and in `name` in a browser.
const CANCELLATION_PATTERN = /USER_CANCELLED|UserCancelled|NotAllowedError/;

function ignoreCancellation(error: Error & { code?: unknown }): null {
  if (CANCELLATION_PATTERN.test(`${error.code} ${error.name} ${error.message}`)) return null;
  throw error;
}

/** Importing this module throws where react-native-passkeys is not built in, as in Expo Go. */
export const devicePasskeys: PasskeyService = {
  isSupported: isSupported(),
  createCredential: (options) => create(options).catch(ignoreCancellation),
  getCredential: (options) => get(options).catch(ignoreCancellation),
};
