import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActiveDesignCard } from "@/components/generation/ActiveDesignCard";
import { AppText } from "@/components/ui/AppText";
import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/config/theme";
import type { Recents } from "@/hooks/useRecents";

import { CELL_PADDING } from "./gridLayout";

export function RecentsHeader({ recents }: { recents: Recents }): ReactNode {
  const { t } = useTranslation();
  const isFilled = recents.state === "filled";

  return (
    <View style={styles.header}>
      <View style={styles.headings}>
        <AppText variant="display" role="heading">
          {t("recents.heading")}
        </AppText>
        {(isFilled || recents.state === "loading") && (
          <AppText color="textSecondary">{t("recents.hint")}</AppText>
        )}
      </View>
      <ConnectionBanner message={isFilled ? t("recents.offline") : undefined} />
      {isFilled && recents.hasSyncFailed && (
        <Notice
          tone="error"
          message={t("recents.syncFailed")}
          action={{ label: t("common.retry"), onPress: recents.refresh }}
        />
      )}
      <ActiveDesignCard />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: CELL_PADDING,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  headings: { gap: spacing.xs },
});
