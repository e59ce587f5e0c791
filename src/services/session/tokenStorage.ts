import AsyncStorage from "@react-native-async-storage/async-storage";
import { jwtDecode } from "jwt-decode";
import { object, string } from "yup";

import type { TokensResponse } from "@/types/api";

import type { SecureStorage } from "../secureStorage";

const TOKENS_KEY = "session-v1";
export const HAS_LAUNCHED_KEY = "has-launched";

const tokensSchema = object({
  accessToken: string()
    .required()
    .test("has-subject", (accessToken) => Boolean(jwtDecode(accessToken).sub)),
  refreshToken: string().required(),
});

export async function saveTokens(secureStorage: SecureStorage, tokens: TokensResponse): Promise<void> {
  await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function deleteTokens(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.removeItem(TOKENS_KEY);
}

/** iOS keeps the keychain across a reinstall, but not AsyncStorage. */
async function deleteTokensOnFirstLaunch(secureStorage: SecureStorage): Promise<void> {
  if (await AsyncStorage.getItem(HAS_LAUNCHED_KEY)) return;
  await deleteTokens(secureStorage);
  await AsyncStorage.setItem(HAS_LAUNCHED_KEY, "true");
}

/** Resolves to null when no tokens are stored or they cannot be read. */
export async function loadTokens(secureStorage: SecureStorage): Promise<TokensResponse | null> {
  try {
    await deleteTokensOnFirstLaunch(secureStorage);
    const storedTokens = await secureStorage.getItem(TOKENS_KEY);
    return storedTokens === null ? null : tokensSchema.validateSync(JSON.parse(storedTokens));
  } catch {
    return null;
  }
}
