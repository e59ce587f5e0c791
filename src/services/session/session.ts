import { getUserId, setSessionTokens, useSessionStore } from "@/stores/sessionStore";
import type { TokensResponse } from "@/types/api";

import { revokeRefreshToken } from "../api/auth";
import type { AppServices } from "../appServices";

import { deleteTokens, loadTokens, saveTokens } from "./tokenStorage";
import { claimUserData, clearUserData } from "./userData";

export async function restoreSession(services: AppServices): Promise<void> {
  const tokens = await loadTokens(services.secureStorage);
  await claimUserData(services, tokens && getUserId(tokens));
  setSessionTokens(tokens);
}

export async function startSession(services: AppServices, tokens: TokensResponse): Promise<void> {
  await claimUserData(services, getUserId(tokens));
  await saveTokens(services.secureStorage, tokens);
  setSessionTokens(tokens);
}

/** Ends the session on this phone only, for when the server has already ended it. */
export async function endSession(services: AppServices): Promise<void> {
  setSessionTokens(null);
  await Promise.all([deleteTokens(services.secureStorage), clearUserData(services)]);
}

export async function signOut(services: AppServices): Promise<void> {
  const { tokens } = useSessionStore.getState();
  if (!tokens) return;
  // Signing out must work offline. An unrevoked token expires, and the phone keeps no copy of it.
  revokeRefreshToken(services.http, tokens.refreshToken).catch(() => undefined);
  await endSession(services);
}
