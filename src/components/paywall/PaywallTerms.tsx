import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LinkRow } from "@/components/account/LinkRow";
import { AppText } from "@/components/ui/AppText";
import type { BillingActions } from "@/hooks/useBillingActions";
import { useExternalLinks } from "@/hooks/useExternalLinks";

export function PaywallTerms({ billing }: { billing: BillingActions }): ReactNode {
  const { t } = useTranslation();
  const { openManagement, openTerms, openPrivacy } = useExternalLinks();
  const isRestoring = billing.runningAction === "restore";

  return (
    <View>
      <AppText variant="footnote" color="textSecondary" isCentered>
        {t("paywall.renewalTerms")}
      </AppText>
      <LinkRow
        links={[
          { label: t(isRestoring ? "paywall.restoring" : "paywall.restore"), onPress: billing.restore },
          { label: t("settings.manageSubscription"), onPress: openManagement },
          { label: t("paywall.terms"), onPress: openTerms },
          { label: t("paywall.privacy"), onPress: openPrivacy },
        ]}
      />
    </View>
  );
}
