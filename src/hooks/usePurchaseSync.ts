import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { syncStorePurchase } from "@/services/billing/purchases";
import { useSessionStore } from "@/stores/sessionStore";
import type { BillingOutcome } from "@/types/billing";

import { useRefreshAccount } from "./useAccount";
import { useServices } from "./useServices";

export const PURCHASE_SYNC_QUERY_KEY = ["purchaseSync"];

const CONFIRMATION_RETRY_MS = 20_000;

/** Sends the store's purchase to the server on launch, sign-in, resume and reconnect. */
export function usePurchaseSync(): UseQueryResult<BillingOutcome | null> {
  const services = useServices();
  const userId = useSessionStore((session) => session.userId);
  const refreshAccount = useRefreshAccount();

  async function syncPurchase(accountId: string): Promise<BillingOutcome | null> {
    const outcome = await syncStorePurchase(services, accountId);
    if (outcome) await refreshAccount();
    return outcome;
  }

  return useQuery({
    queryKey: [...PURCHASE_SYNC_QUERY_KEY, userId],
    queryFn: userId === null ? skipToken : () => syncPurchase(userId),
    // "Check again" must make an attempt even while the server counts as unreachable.
    networkMode: "always",
    refetchOnReconnect: true,
    refetchOnMount: false,
    refetchInterval: ({ state }) => state.data === "awaitingConfirmation" && CONFIRMATION_RETRY_MS,
  });
}

/** Keeps the sync running for the app's lifetime, and repeats it when the store reports a change. */
export function useStoreChanges(): void {
  const { billing, queryClient } = useServices();
  usePurchaseSync();
  useEffect(
    () =>
      billing.addChangeListener(() => queryClient.invalidateQueries({ queryKey: PURCHASE_SYNC_QUERY_KEY })),
    [billing, queryClient],
  );
}
