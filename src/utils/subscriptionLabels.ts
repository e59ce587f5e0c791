import { t } from "i18next";

import type { SubscriptionResponse } from "@/types/api";

import { formatLongDate } from "./formatLongDate";

interface SubscriptionLabels {
  title: string;
  detail: string;
}

function getEntitledLabels({
  plan,
  status,
  willRenew,
  currentPeriodEnd,
}: SubscriptionResponse): SubscriptionLabels {
  const isTrial = status === "trialing";
  const renewalKey = isTrial ? "firstCharge" : "renews";
  return {
    title: t(isTrial ? "settings.plan.trial" : "settings.plan.active", { plan: t(`paywall.plans.${plan}`) }),
    detail: t(`settings.plan.${willRenew ? renewalKey : "ends"}`, { date: formatLongDate(currentPeriodEnd) }),
  };
}

export function getSubscriptionLabels(subscription: SubscriptionResponse | null): SubscriptionLabels {
  if (!subscription) return t("settings.plan.free", { returnObjects: true });
  if (subscription.isEntitled) return getEntitledLabels(subscription);
  const { status, currentPeriodEnd } = subscription;
  const key = status === "past_due" || status === "canceled" ? status : "expired";
  return {
    title: t(`settings.plan.${key}.title`),
    detail: t(`settings.plan.${key}.detail`, { date: formatLongDate(currentPeriodEnd) }),
  };
}
