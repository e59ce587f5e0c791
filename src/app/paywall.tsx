import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BenefitList } from "@/components/account/BenefitList";
import { BillingNotice } from "@/components/account/BillingNotice";
import { FormHeading } from "@/components/account/FormHeading";
import { PictureScreen } from "@/components/account/PictureScreen";
import { PaywallTerms } from "@/components/paywall/PaywallTerms";
import { PlanList } from "@/components/paywall/PlanList";
import { PurchaseButton } from "@/components/paywall/PurchaseButton";
import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/config/theme";
import { useAccount } from "@/hooks/useAccount";
import { useBillingActions } from "@/hooks/useBillingActions";
import { useCloseWhenSubscribed } from "@/hooks/useCloseWhenSubscribed";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { usePaywallPicture } from "@/hooks/usePaywallPicture";
import { usePlans } from "@/hooks/usePlans";
import { useSessionStore } from "@/stores/sessionStore";
import type { Plan } from "@/types/api";

export default function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const [isOpenedByVisitor] = useState(() => useSessionStore.getState().userId === null);
  const isShortScreen = useIsShortScreen();
  const picture = usePaywallPicture();
  const isPastDue = useAccount().data?.subscription?.status === "past_due";
  const plans = usePlans();
  const billing = useBillingActions();
  const [selectedPlan, setSelectedPlan] = useState<Plan>("yearly");
  const offer = plans.data?.find(({ plan }) => plan === selectedPlan) ?? plans.data?.[0];

  useCloseWhenSubscribed(billing.outcome);

  if (isOpenedByVisitor) return <Redirect href="/sign-in?next=paywall" />;

  return (
    <PictureScreen picture={picture}>
      <FormHeading title={t("paywall.title")}>{isShortScreen && t("paywall.summary")}</FormHeading>
      {!isShortScreen && <BenefitList benefits={t("paywall.benefits", { returnObjects: true })} />}
      <PlanList
        plans={plans}
        selectedPlan={offer?.plan}
        isDisabled={billing.runningAction !== null}
        onSelect={setSelectedPlan}
      />
      {isPastDue && <Notice tone="warning" icon="card-outline" message={t("paywall.pastDue")} />}
      {billing.outcome !== "subscribed" && <BillingNotice outcome={billing.outcome} />}
      <View style={styles.purchase}>
        <PurchaseButton offer={offer} billing={billing} />
        <PaywallTerms billing={billing} />
      </View>
    </PictureScreen>
  );
}

const styles = StyleSheet.create({
  purchase: { gap: spacing.sm },
});
