import { jwtDecode } from "jwt-decode";
import { create } from "zustand";

import type { Tokens } from "@/types/api";

interface SessionState {
  tokens: Tokens | null;
  userId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ tokens: null, userId: null }));

export function getUserId(tokens: Tokens): string {
  return jwtDecode<{ sub: string }>(tokens.accessToken).sub;
}

/** Changes memory only. `startSession` and `signOut` also update the phone's storage. */
export function setSessionTokens(tokens: Tokens | null): void {
  useSessionStore.setState({ tokens, userId: tokens && getUserId(tokens) });
}
