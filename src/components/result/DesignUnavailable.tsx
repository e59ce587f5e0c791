import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { radii, sizes, spacing } from "@/config/theme";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import type { DesignState } from "@/hooks/useDesign";
import { useSessionStore } from "@/stores/sessionStore";
import { dismissToTab, navigateBack } from "@/utils/navigation";

function UnavailableContent({ design, hasReadFailed }: DesignState): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((session) => session.userId !== null);
  const isOnline = useConnectionStatus() === "online";

  if (!isSignedIn) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t("result.signedOut.title")}
        message={t("result.signedOut.message")}
        action={{ label: t("common.signIn"), onPress: () => router.navigate("/sign-in") }}
      />
    );
  }
  if (design === null) {
    return (
      <EmptyState
        icon="trash-outline"
        title={t("result.missing.title")}
        message={t("result.missing.message")}
        action={{ label: t("result.missing.action"), onPress: () => dismissToTab("/recents") }}
      />
    );
  }
  if (hasReadFailed || !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("result.notLoaded.title")}
        message={t("result.notLoaded.message")}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeletons}>
      <Skeleton style={styles.picture} />
      <Skeleton style={styles.button} />
    </View>
  );
}

/** The screen for a design that is loading, deleted, unreachable or behind sign-in. */
export function DesignUnavailable(state: DesignState): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />
      </View>
      <UnavailableContent {...state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  skeletons: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  picture: { aspectRatio: 4 / 3, borderRadius: radii.card },
  button: { height: sizes.button, borderRadius: radii.pill },
});
