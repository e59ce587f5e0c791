import type { Period, PlanOffer, StorePurchase } from "@/types/billing";

const DAYS_PER_UNIT = { day: 1, week: 7, month: 365 / 12, year: 365 };

export function addPeriod(start: Date, { count, unit }: Period): Date {
  const end = new Date(start);
  if (unit === "day" || unit === "week") {
    end.setDate(end.getDate() + count * DAYS_PER_UNIT[unit]);
    return end;
  }
  end.setMonth(end.getMonth() + (unit === "year" ? 12 * count : count));
  // January 31 plus a month overflows into March; the stores charge on the last day of February.
  if (end.getDate() !== start.getDate()) end.setDate(0);
  return end;
}

function getDailyPrice({ price, period }: PlanOffer): number {
  return price / (period.count * DAYS_PER_UNIT[period.unit]);
}

/** Compares `offer` with the most expensive of `offers`, rounded down so as never to overstate. */
export function computeSavingsPercent(offer: PlanOffer, offers: PlanOffer[]): number {
  return Math.floor(100 * (1 - getDailyPrice(offer) / Math.max(...offers.map(getDailyPrice))));
}

export function isPurchaseRunning({ status }: StorePurchase): boolean {
  return status === "active" || status === "trialing";
}
