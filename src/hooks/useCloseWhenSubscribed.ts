import { useFocusEffect } from "expo-router";
import { t } from "i18next";
import { useCallback } from "react";

import { showToast } from "@/stores/toastStore";
import type { BillingOutcome } from "@/types/billing";
import { playSuccessHaptic } from "@/utils/haptics";
import { navigateBack } from "@/utils/navigation";

import { useAccount } from "./useAccount";

/** Returns to the screen that opened the Paywall once PRO is active, however it became so. */
export function useCloseWhenSubscribed(outcome: BillingOutcome | null): void {
  const { data: account, isSuccess, isFetchedAfterMount } = useAccount();
  // The cached account may still say PRO when the server has just refused a generation.
  const isConfirmed = isFetchedAfterMount && isSuccess && account.subscription?.isEntitled === true;
  const isSubscribed = outcome === "subscribed" || isConfirmed;

  useFocusEffect(
    useCallback(() => {
      if (!isSubscribed) return;
      playSuccessHaptic();
      showToast({ tone: "success", message: t("paywall.outcomes.subscribed.title") });
      navigateBack();
    }, [isSubscribed]),
  );
}
