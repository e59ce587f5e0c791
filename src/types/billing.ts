import type { Plan, Store, SubscriptionStatus } from "@/types/api";

export interface Period {
  count: number;
  unit: "day" | "week" | "month" | "year";
}

/** A plan as the store offers it to this store account. */
export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
  price: number;
  period: Period;
  /** Null when the plan has no free trial or the account is not eligible for it. */
  trial: Period | null;
}

/** The store's view of a subscription. Only our server's view grants PRO. */
export interface StorePurchase {
  store: Store;
  /** The proof that the server verifies: the App Store's signed transaction, or Play's token. */
  purchaseToken: string;
  transactionId: string;
  /** The Remaison account that bought it; null for a code redeemed in the store. */
  accountId: string | null;
  status: SubscriptionStatus;
  /** Null on Android, where only the server can read it. */
  currentPeriodEnd: string | null;
}

export type PurchaseResult =
  | { kind: "purchased"; purchase: StorePurchase }
  | { kind: "pending" }
  | { kind: "canceled" }
  /** The store account has a subscription that is paused or on hold, so nothing was bought. */
  | { kind: "suspended" };

export type BillingOutcome =
  | "subscribed"
  | "canceled"
  | "awaitingPayment"
  | "awaitingConfirmation"
  | "suspended"
  | "inUse"
  | "rejected"
  | "inactive"
  | "purchaseFailed"
  | "nothingToRestore"
  | "restoreFailed";
