import AsyncStorage from "@react-native-async-storage/async-storage";

import type { AppServices } from "@/services/appServices";
import { startSession } from "@/services/session/session";
import { HAS_LAUNCHED_KEY } from "@/services/session/tokenStorage";

import { createTokens } from "./factories";

/** Leaves the phone as an earlier launch with a sign-in would have. */
export async function storeSession(services: AppServices, tokens = createTokens()) {
  await AsyncStorage.setItem(HAS_LAUNCHED_KEY, "true");
  await startSession(services, tokens);
}
