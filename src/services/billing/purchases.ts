import type { Plan } from "@/types/api";
import type { BillingOutcome, StorePurchase } from "@/types/billing";
import { isPurchaseRunning } from "@/utils/plans";

import { type ApiErrorCode, parseApiError } from "../api/apiError";
import { syncSubscription } from "../api/subscriptions";
import type { AppServices } from "../appServices";

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, BillingOutcome>> = {
  subscription_in_use: "inUse",
  purchase_pending: "awaitingPayment",
  invalid_purchase: "rejected",
};

/** Never reports a failure for a charged purchase that the server has not been able to check. */
async function confirmPurchase(
  { http, billing }: AppServices,
  purchase: StorePurchase,
): Promise<BillingOutcome> {
  try {
    const subscription = await syncSubscription(http, purchase);
    // An unfinished transaction is delivered again, so a failure here loses nothing.
    await billing.finishPurchase(purchase).catch(() => undefined);
    return subscription.isEntitled ? "subscribed" : "inactive";
  } catch (error) {
    const unconfirmedOutcome = isPurchaseRunning(purchase) ? "awaitingConfirmation" : "inactive";
    return OUTCOMES_BY_ERROR_CODE[parseApiError(error).code] ?? unconfirmedOutcome;
  }
}

export async function purchasePlan(
  services: AppServices,
  plan: Plan,
  userId: string,
): Promise<BillingOutcome> {
  try {
    const result = await services.billing.purchase(plan, userId);
    if (result.kind === "purchased") return await confirmPurchase(services, result.purchase);
    return result.kind === "pending" ? "awaitingPayment" : result.kind;
  } catch {
    return "purchaseFailed";
  }
}

export async function restorePurchase(services: AppServices): Promise<BillingOutcome> {
  try {
    const purchase = await services.billing.restore();
    return purchase ? await confirmPurchase(services, purchase) : "nothingToRestore";
  } catch {
    return "restoreFailed";
  }
}

/** Sends the store's current purchase to the server, unless another account on this phone made it. */
export async function syncStorePurchase(
  services: AppServices,
  userId: string,
): Promise<BillingOutcome | null> {
  const purchase = await services.billing.getStatus();
  if (!purchase || (purchase.accountId ?? userId) !== userId) return null;
  return confirmPurchase(services, purchase);
}
