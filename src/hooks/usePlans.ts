import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { PlanOffer } from "@/types/billing";

import { useServices } from "./useServices";

export function usePlans(): UseQueryResult<PlanOffer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["plans"],
    queryFn: () => billing.getPlans(),
    networkMode: "always",
    // A purchase uses up the trial, so an earlier answer must never be shown again.
    gcTime: 0,
  });
}
