import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { spacing } from "@/config/theme";
import type { Plan } from "@/types/api";
import type { PlanOffer } from "@/types/billing";
import { computeSavingsPercent } from "@/utils/plans";

import { PLAN_ROW_HEIGHT, PlanRow } from "./PlanRow";

interface PlanListProps {
  plans: UseQueryResult<PlanOffer[]>;
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ plans, selectedPlan, isDisabled, onSelect }: PlanListProps): ReactNode {
  const { t } = useTranslation();
  const offers = plans.data ?? [];

  if (offers.length > 0) {
    return (
      <View role="radiogroup" aria-label={t("paywall.plansLabel")} style={styles.list}>
        {offers.map((offer) => (
          <PlanRow
            key={offer.plan}
            offer={offer}
            savingsPercent={computeSavingsPercent(offer, offers)}
            isSelected={offer.plan === selectedPlan}
            isDisabled={isDisabled}
            onSelect={() => onSelect(offer.plan)}
          />
        ))}
      </View>
    );
  }

  if (plans.isFetching) {
    return (
      <View accessible role="progressbar" aria-label={t("paywall.loadingPlans")} style={styles.list}>
        <Skeleton style={styles.skeleton} />
        <Skeleton style={styles.skeleton} />
      </View>
    );
  }

  return (
    <Notice
      tone="error"
      icon="cloud-offline-outline"
      title={t("paywall.unavailable.title")}
      message={t("paywall.unavailable.message")}
      action={{ label: t("common.retry"), onPress: plans.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  skeleton: { height: PLAN_ROW_HEIGHT },
});
