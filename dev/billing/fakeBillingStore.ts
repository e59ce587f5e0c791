import type { Plan } from "@/types/api";
import { create } from "zustand";

export const FAKE_BILLING_MODES = ["succeed", "cancel", "fail", "pending", "expire", "unavailable"] as const;

export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakePurchase {
  id: string;
  plan: Plan;
  accountId: string;
  hasTrial: boolean;
  state: "pending" | "paid" | "expired";
}

interface FakeBillingState {
  mode: FakeBillingMode;
  purchase: FakePurchase | null;
}

export const useFakeBillingStore = create<FakeBillingState>(() => ({ mode: "succeed", purchase: null }));

function applyMode(purchase: FakePurchase, mode: FakeBillingMode): FakePurchase {
  if (mode === "expire") return { ...purchase, state: "expired" };
  return mode === "succeed" && purchase.state === "pending" ? { ...purchase, state: "paid" } : purchase;
}

/** `expire` also ends the current purchase, and `succeed` approves a pending one. */
export function setFakeBillingMode(mode: FakeBillingMode): void {
  useFakeBillingStore.setState(({ purchase }) => ({ mode, purchase: purchase && applyMode(purchase, mode) }));
}

declare global {
  /** Called by the browser tests. */
  var setFakeBillingMode: (mode: FakeBillingMode) => void;
}

globalThis.setFakeBillingMode = setFakeBillingMode;
