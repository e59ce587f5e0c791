import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Grid } from "@/components/ui/Grid";
import { Skeleton } from "@/components/ui/Skeleton";
import { radii } from "@/config/theme";
import type { RecentsState } from "@/hooks/useRecents";

import { ShowcaseFan } from "./ShowcaseFan";
import { CARD_ASPECT_RATIO, CELL_PADDING, COLUMN_COUNT } from "./gridLayout";

const SKELETON_COUNT = 6;

interface RecentsPlaceholderProps {
  state: Exclude<RecentsState, "filled">;
  onRetry: () => void;
}

export function RecentsPlaceholder({ state, onRetry }: RecentsPlaceholderProps): ReactNode {
  const { t } = useTranslation();

  if (state === "loading") {
    return (
      <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeletons}>
        <Grid columnCount={COLUMN_COUNT} gap={2 * CELL_PADDING}>
          {Array.from({ length: SKELETON_COUNT }, (_, index) => (
            <Skeleton key={index} style={styles.skeleton} />
          ))}
        </Grid>
      </View>
    );
  }

  const actions = {
    signedOut: { label: t("common.signIn"), onPress: () => router.navigate("/sign-in") },
    empty: { label: t("recents.empty.action"), onPress: () => router.navigate("/") },
    loadFailed: { label: t("common.retry"), onPress: onRetry },
  };
  return (
    <EmptyState
      title={t(`recents.${state}.title`)}
      message={t(`recents.${state}.message`)}
      action={actions[state]}
      {...(state === "loadFailed" ? { icon: "cloud-offline-outline" } : { picture: <ShowcaseFan /> })}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { padding: CELL_PADDING },
  skeleton: { aspectRatio: CARD_ASPECT_RATIO, borderRadius: radii.card },
});
