import { useNavigation } from "expo-router";
import { t } from "i18next";
import { useState } from "react";

import { purchasePlan, restorePurchase } from "@/services/billing/purchases";
import { useSessionStore } from "@/stores/sessionStore";
import { showToast } from "@/stores/toastStore";
import type { Plan } from "@/types/api";
import type { BillingOutcome } from "@/types/billing";

import { useRefreshAccount } from "./useAccount";
import { useExclusiveAction } from "./useExclusiveAction";
import { PURCHASE_SYNC_QUERY_KEY, usePurchaseSync } from "./usePurchaseSync";
import { useServices } from "./useServices";

type BillingAction = "purchase" | "restore";

export interface BillingActions {
  purchase: (plan: Plan) => Promise<void>;
  restore: () => Promise<void>;
  runningAction: BillingAction | null;
  /** How the last action ended, or why an earlier purchase is still pending. */
  outcome: BillingOutcome | null;
}

function announceOutcome(outcome: BillingOutcome): void {
  if (outcome === "canceled") return;
  showToast({
    tone: outcome === "subscribed" ? "success" : "error",
    message: t(`paywall.outcomes.${outcome}.title`),
  });
}

/** An action that ends after the user has left the screen reports its outcome in a toast. */
export function useBillingActions(): BillingActions {
  const navigation = useNavigation();
  const services = useServices();
  const userId = useSessionStore((session) => session.userId);
  const refreshAccount = useRefreshAccount();
  const { data: syncOutcome } = usePurchaseSync();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [lastOutcome, setLastOutcome] = useState<BillingOutcome | null>(null);

  const runAction = useExclusiveAction(
    async (action: BillingAction, getOutcome: (accountId: string) => Promise<BillingOutcome>) => {
      if (userId === null) return;
      setRunningAction(action);
      setLastOutcome(null);
      const outcome = await getOutcome(userId);
      if (outcome === "subscribed" || outcome === "inactive") await refreshAccount();
      if (outcome === "awaitingConfirmation") {
        // The background sync owns this outcome: it retries, also after the screen has closed.
        services.queryClient.setQueryData([...PURCHASE_SYNC_QUERY_KEY, userId], outcome);
      } else {
        setLastOutcome(outcome);
      }
      setRunningAction(null);
      if (!navigation.isFocused()) announceOutcome(outcome);
    },
  );

  const isPending = syncOutcome === "awaitingConfirmation" || syncOutcome === "awaitingPayment";

  return {
    purchase: (plan) => runAction("purchase", (accountId) => purchasePlan(services, plan, accountId)),
    restore: () => runAction("restore", () => restorePurchase(services)),
    runningAction,
    outcome: lastOutcome ?? (isPending ? syncOutcome : null),
  };
}
