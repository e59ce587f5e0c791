import type { PasskeyService } from "@/services/passkeys/passkeyService";
import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";

async function rejectAsUnavailable(): Promise<never> {
  throw new Error("passkeys need a development build that includes react-native-passkeys");
}

const unavailablePasskeys: PasskeyService = {
  isSupported: false,
  createCredential: rejectAsUnavailable,
  getCredential: rejectAsUnavailable,
};

/** react-native-passkeys uses WebAuthn in a browser. In Expo Go it has no native module and throws on import. */
export function getDevPasskeys(): PasskeyService {
  const isAvailable = Platform.OS === "web" || requireOptionalNativeModule("ReactNativePasskeys") !== null;
  return isAvailable ? require("@/services/passkeys/devicePasskeys").devicePasskeys : unavailablePasskeys;
}
