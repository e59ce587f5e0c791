import { createSubscription } from "@test/factories";

import { getSubscriptionLabels } from "./subscriptionLabels";

test.each([
  [{}, "PRO · Yearly", /^Renews on/],
  [{ willRenew: false }, "PRO · Yearly", /won't renew/],
  [{ status: "trialing" }, "PRO free trial · Yearly", /^First charge on/],
  [{ status: "trialing", willRenew: false }, "PRO free trial · Yearly", /won't renew/],
  [{ status: "past_due", isEntitled: false }, "Payment problem", /paused/],
  [{ status: "canceled", isEntitled: false }, "PRO was canceled", /still yours/],
  [{ status: "expired", isEntitled: false }, "PRO has expired", /^It ended on/],
  [{ status: "active", isEntitled: false }, "PRO has expired", /^It ended on/],
] as const)("a subscription with %j reads %s", (overrides, title, detail) => {
  expect(getSubscriptionLabels(createSubscription(overrides))).toEqual({
    title,
    detail: expect.stringMatching(detail),
  });
});
