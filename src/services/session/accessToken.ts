import { t } from "i18next";
import { jwtDecode } from "jwt-decode";

import { setSessionTokens, useSessionStore } from "@/stores/sessionStore";
import { showToast } from "@/stores/toastStore";
import type { TokensResponse } from "@/types/api";

import { hasErrorCode } from "../api/apiError";
import { exchangeRefreshToken } from "../api/auth";
import type { AppServices } from "../appServices";

import { endSession } from "./session";
import { saveTokens } from "./tokenStorage";

// A 401 that arrives while an upload is still being sent looks like a network error, so refresh early.
const EXPIRY_MARGIN_SECONDS = 60;

const pendingRefreshes = new WeakMap<TokensResponse, Promise<void>>();

function isNearlyExpired(accessToken: string): boolean {
  return jwtDecode<{ exp: number }>(accessToken).exp - Date.now() / 1000 < EXPIRY_MARGIN_SECONDS;
}

function areCurrentTokens(tokens: TokensResponse): boolean {
  return useSessionStore.getState().tokens === tokens;
}

async function replaceTokens(services: AppServices, tokens: TokensResponse): Promise<void> {
  try {
    const newTokens = await exchangeRefreshToken(services.http, tokens.refreshToken);
    if (!areCurrentTokens(tokens)) return;
    // Saved before use: the old refresh token stays valid only until its successor is used.
    await saveTokens(services.secureStorage, newTokens);
    if (areCurrentTokens(tokens)) setSessionTokens(newTokens);
  } catch (error) {
    if (hasErrorCode(error, "unauthorized") && areCurrentTokens(tokens)) {
      showToast({ tone: "error", message: t("errors.unauthorized") });
      await endSession(services);
    }
    throw error;
  }
}

/** Concurrent callers share one request. Only the server's rejection ends the session. */
export function refreshTokens(services: AppServices, tokens: TokensResponse): Promise<void> {
  const refresh =
    pendingRefreshes.get(tokens) ??
    replaceTokens(services, tokens).finally(() => pendingRefreshes.delete(tokens));
  pendingRefreshes.set(tokens, refresh);
  return refresh;
}

/** Resolves to null for a visitor, and rejects with the request's error when a needed refresh fails. */
export async function getFreshAccessToken(services: AppServices): Promise<string | null> {
  const { tokens } = useSessionStore.getState();
  if (tokens && isNearlyExpired(tokens.accessToken)) await refreshTokens(services, tokens);
  return useSessionStore.getState().tokens?.accessToken ?? null;
}
