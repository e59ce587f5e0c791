import type { BillingService } from "@/services/billing/billingService";
import type { PlanOffer, StorePurchase } from "@/types/billing";

import { USER_ID } from "./factories";

export const YEARLY_OFFER: PlanOffer = {
  plan: "yearly",
  displayPrice: "$40.00",
  price: 40,
  period: { count: 1, unit: "year" },
  trial: { count: 7, unit: "day" },
};

export const WEEKLY_OFFER: PlanOffer = {
  plan: "weekly",
  displayPrice: "$4.00",
  price: 4,
  period: { count: 1, unit: "week" },
  trial: null,
};

export const STORE_PURCHASE: StorePurchase = {
  store: "app_store",
  purchaseToken: "signed-transaction",
  transactionId: "1",
  accountId: USER_ID,
  status: "active",
  currentPeriodEnd: "2099-03-01T12:00:00Z",
};

/** A store with two plans and no earlier purchase, in which buying succeeds. */
export function createMockBilling(): jest.Mocked<BillingService> {
  return {
    getPlans: jest.fn().mockResolvedValue([YEARLY_OFFER, WEEKLY_OFFER]),
    purchase: jest.fn().mockResolvedValue({ kind: "purchased", purchase: STORE_PURCHASE }),
    restore: jest.fn().mockResolvedValue(null),
    getStatus: jest.fn().mockResolvedValue(null),
    openManagement: jest.fn().mockResolvedValue(undefined),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    addChangeListener: jest.fn().mockReturnValue(() => undefined),
  };
}
