import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getAccount } from "@/services/api/account";
import { useSessionStore } from "@/stores/sessionStore";
import type { AccountResponse } from "@/types/api";

import { useServices } from "./useServices";

const ACCOUNT_QUERY_KEY = ["account"];

/** `unknown` is a signed-in user whose account has not loaded. */
export type AccessLevel = "visitor" | "unknown" | "free" | "lapsed" | "pro";

export function useAccount(): UseQueryResult<AccountResponse> {
  const { http } = useServices();
  const userId = useSessionStore((session) => session.userId);
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, userId],
    queryFn: () => getAccount(http),
    enabled: userId !== null,
  });
}

/** Returns a function that loads the account of whoever is signed in when it is called. */
export function useFetchAccount(): () => Promise<AccountResponse> {
  const { http, queryClient } = useServices();
  return () =>
    queryClient.fetchQuery({
      queryKey: [...ACCOUNT_QUERY_KEY, useSessionStore.getState().userId],
      queryFn: () => getAccount(http),
      networkMode: "always",
    });
}

/** Returns a function that reloads the account on every screen that shows it. */
export function useRefreshAccount(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}

/** A hint for the interface: the server checks entitlement on every generation request. */
export function useAccessLevel(): AccessLevel {
  const userId = useSessionStore((session) => session.userId);
  const { data: account } = useAccount();
  if (userId === null) return "visitor";
  if (!account) return "unknown";
  if (!account.subscription) return "free";
  return account.subscription.isEntitled ? "pro" : "lapsed";
}
