import type { BillingService } from "@/services/billing/billingService";
import { showToast } from "@/stores/toastStore";
import type { Plan } from "@/types/api";
import type { PlanOffer, PurchaseResult, StorePurchase } from "@/types/billing";
import { addPeriod } from "@/utils/plans";
import { randomUUID } from "expo-crypto";

import { type FakeBillingMode, type FakePurchase, useFakeBillingStore } from "./fakeBillingStore";

const DELAY_MS = 600;

const OFFERS: Record<Plan, PlanOffer> = {
  yearly: {
    plan: "yearly",
    displayPrice: "$49.99",
    price: 49.99,
    period: { count: 1, unit: "year" },
    trial: { count: 3, unit: "day" },
  },
  weekly: {
    plan: "weekly",
    displayPrice: "$5.99",
    price: 5.99,
    period: { count: 1, unit: "week" },
    trial: null,
  },
};

async function waitForMode(): Promise<FakeBillingMode> {
  await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
  return useFakeBillingStore.getState().mode;
}

/** As in the real stores, only the first purchase gets a trial. */
function getOffer(plan: Plan): PlanOffer {
  return useFakeBillingStore.getState().purchase ? { ...OFFERS[plan], trial: null } : OFFERS[plan];
}

function toStorePurchase({ id, plan, accountId, hasTrial, state }: FakePurchase): StorePurchase {
  const runningStatus = hasTrial ? "trialing" : "active";
  const status = state === "expired" ? "expired" : runningStatus;
  const { trial, period } = OFFERS[plan];
  const periodEnd = state === "expired" ? new Date() : addPeriod(new Date(), (hasTrial && trial) || period);
  return {
    store: "app_store",
    purchaseToken: `fake:${plan}:${status}:${id}`,
    transactionId: id,
    accountId,
    status,
    currentPeriodEnd: periodEnd.toISOString(),
  };
}

/** A store that charges nothing. Only the dev server accepts its purchase tokens. */
export class FakeBillingService implements BillingService {
  async getPlans(): Promise<PlanOffer[]> {
    if ((await waitForMode()) === "unavailable") throw new Error("fake billing mode is unavailable");
    return [getOffer("yearly"), getOffer("weekly")];
  }

  async purchase(plan: Plan, accountId: string): Promise<PurchaseResult> {
    const mode = await waitForMode();
    if (mode === "fail" || mode === "unavailable") throw new Error(`fake billing mode is ${mode}`);
    if (mode === "cancel") return { kind: "canceled" };

    const state = ({ succeed: "paid", pending: "pending", expire: "expired" } as const)[mode];
    const purchase = { id: randomUUID(), plan, accountId, hasTrial: getOffer(plan).trial !== null, state };
    useFakeBillingStore.setState({ purchase });
    return state === "pending"
      ? { kind: "pending" }
      : { kind: "purchased", purchase: toStorePurchase(purchase) };
  }

  async restore(): Promise<StorePurchase | null> {
    const mode = await waitForMode();
    if (mode === "fail" || mode === "unavailable") throw new Error(`fake billing mode is ${mode}`);
    return this.getStatus();
  }

  async getStatus(): Promise<StorePurchase | null> {
    const { purchase } = useFakeBillingStore.getState();
    return purchase && purchase.state !== "pending" ? toStorePurchase(purchase) : null;
  }

  async openManagement(): Promise<void> {
    showToast({ tone: "success", message: "A store build opens the store's subscription page here" });
  }

  async finishPurchase(): Promise<void> {}

  addChangeListener(listener: () => void): () => void {
    return useFakeBillingStore.subscribe(({ mode }, previous) => {
      if (mode !== previous.mode) listener();
    });
  }
}
