import { jwtDecode } from "jwt-decode";
import { create } from "zustand";

import type { TokensResponse } from "@/types/api";

interface SessionState {
  tokens: TokensResponse | null;
  userId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ tokens: null, userId: null }));

export function getUserId(tokens: TokensResponse): string {
  return jwtDecode<{ sub: string }>(tokens.accessToken).sub;
}

/** Changes memory only. `startSession` and `signOut` also update the phone's storage. */
export function setSessionTokens(tokens: TokensResponse | null): void {
  useSessionStore.setState({ tokens, userId: tokens && getUserId(tokens) });
}
