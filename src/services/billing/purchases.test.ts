import { createSubscription, USER_ID } from "@test/factories";
import { createMockBilling, STORE_PURCHASE } from "@test/mockBilling";
import { createTestServices } from "@test/testServices";

import { purchasePlan, restorePurchase, syncStorePurchase } from "./purchases";

function createContext(status: number, body: object) {
  const billing = createMockBilling();
  const { services, api } = createTestServices({ billing });
  api.onPost("/subscriptions/sync").reply(status, body);
  return { services, api, billing };
}

test.each([
  [200, createSubscription(), "subscribed"],
  [200, createSubscription({ isEntitled: false }), "inactive"],
  [409, { code: "subscription_in_use" }, "inUse"],
  [409, { code: "purchase_pending" }, "awaitingPayment"],
  [422, { code: "invalid_purchase" }, "rejected"],
  [429, { code: "rate_limited" }, "awaitingConfirmation"],
  [503, { code: "service_unavailable" }, "awaitingConfirmation"],
])("a purchase that the server answers with %i (case %#) has its outcome", async (status, body, expected) => {
  const { services } = createContext(status, body);

  expect(await purchasePlan(services, "yearly", USER_ID)).toBe(expected);
});

test("a purchase is not finished until the server has recorded it", async () => {
  const { services, billing } = createContext(503, { code: "service_unavailable" });

  await purchasePlan(services, "yearly", USER_ID);

  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

test("a failure to finish does not undo a recorded purchase", async () => {
  const { services, billing } = createContext(200, createSubscription());
  billing.finishPurchase.mockRejectedValue(new Error("store unavailable"));

  expect(await purchasePlan(services, "yearly", USER_ID)).toBe("subscribed");
});

test("an ended subscription is not shown as awaiting confirmation", async () => {
  const { services, billing } = createContext(503, { code: "service_unavailable" });
  billing.restore.mockResolvedValue({ ...STORE_PURCHASE, status: "expired" });

  expect(await restorePurchase(services)).toBe("inactive");
});

test.each([
  ["sends this account's purchase", USER_ID, 1],
  ["sends a code redeemed in the store", null, 1],
  ["skips another account's purchase", "user-2", 0],
])("the background sync %s", async (_, accountId, expectedRequestCount) => {
  const { services, api, billing } = createContext(200, createSubscription());
  billing.getStatus.mockResolvedValue({ ...STORE_PURCHASE, accountId });

  await syncStorePurchase(services, USER_ID);

  expect(api.history.post).toHaveLength(expectedRequestCount);
});
