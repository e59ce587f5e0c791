import type { Plan } from "@/types/api";
import type { PlanOffer, PurchaseResult, StorePurchase } from "@/types/billing";

export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  /** Opens the store's payment sheet. Rejects when the store fails, but not when the user cancels. */
  purchase(plan: Plan, accountId: string): Promise<PurchaseResult>;
  /** Like `getStatus`, but may ask for the store's password: call it only on a tap. */
  restore(): Promise<StorePurchase | null>;
  /** Resolves to the store account's latest subscription, with no prompt. */
  getStatus(): Promise<StorePurchase | null>;
  openManagement(): Promise<void>;
  /** Tells the store that our server has recorded the purchase. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals, refunds and payments that complete later. Returns the function that unsubscribes. */
  addChangeListener(listener: () => void): () => void;
}
