import type { AxiosInstance } from "axios";

import type { SubscriptionResponse } from "@/types/api";
import type { StorePurchase } from "@/types/billing";

export async function syncSubscription(
  http: AxiosInstance,
  { store, purchaseToken }: StorePurchase,
): Promise<SubscriptionResponse> {
  return (await http.post<SubscriptionResponse>("/subscriptions/sync", { store, purchaseToken })).data;
}
