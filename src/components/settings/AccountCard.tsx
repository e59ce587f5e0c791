import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RequestErrorNotice } from "@/components/account/RequestErrorNotice";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { borderWidths, colors, radii, sizes, spacing } from "@/config/theme";
import { useAccount } from "@/hooks/useAccount";

import { PictureCard } from "./PictureCard";
import { PlanSummary } from "./PlanSummary";

const SKELETON_HEIGHT = 120;

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { data: account, error, isPaused, isLoading, refetch } = useAccount();

  if (!account) {
    return (
      <PictureCard>
        {isLoading && <Skeleton style={styles.skeleton} />}
        {isPaused && <Notice icon="cloud-offline-outline" message={t("settings.accountOffline")} />}
        <RequestErrorNotice error={error} onRetry={refetch} />
      </PictureCard>
    );
  }

  return (
    <PictureCard>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="onPrimary" maxFontSizeMultiplier={1}>
            {account.email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <AppText variant="button">{account.email}</AppText>
      </View>
      <PlanSummary subscription={account.subscription} />
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: SKELETON_HEIGHT },
  identity: { gap: spacing.xs, marginTop: -spacing.md - sizes.emblem / 2 },
  avatar: {
    width: sizes.emblem,
    height: sizes.emblem,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick + borderWidths.thin,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
