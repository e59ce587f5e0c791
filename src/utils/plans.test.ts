import { WEEKLY_OFFER, YEARLY_OFFER } from "@test/mockBilling";

import { addPeriod, computeSavingsPercent } from "./plans";

test.each([
  [{ count: 3, unit: "day" }, new Date(2027, 1, 3)],
  [{ count: 2, unit: "week" }, new Date(2027, 1, 14)],
  [{ count: 1, unit: "month" }, new Date(2027, 1, 28)],
  [{ count: 1, unit: "year" }, new Date(2028, 0, 31)],
] as const)("January 31 plus %j ends on the store's charge date", (period, expected) => {
  expect(addPeriod(new Date(2027, 0, 31), period)).toEqual(expected);
});

test("savings are rounded down", () => {
  expect(computeSavingsPercent(YEARLY_OFFER, [YEARLY_OFFER, WEEKLY_OFFER])).toBe(80);
});

test("a plan without a costlier alternative saves nothing", () => {
  expect(computeSavingsPercent(YEARLY_OFFER, [YEARLY_OFFER])).toBe(0);
});
