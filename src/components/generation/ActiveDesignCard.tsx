import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { StoredImage } from "@/components/ui/StoredImage";
import { colors, radii, sizes, spacing } from "@/config/theme";
import { useRunningDesign } from "@/hooks/useRunningDesign";
import { getGenerationTitle } from "@/utils/generationLabels";

import { DesignProgressBar } from "./DesignProgressBar";

/** Leads back to the design in progress. Renders nothing when there is none. */
export function ActiveDesignCard(): ReactNode {
  const design = useRunningDesign();
  if (!design) return null;
  const title = getGenerationTitle(design);

  return (
    <PressableScale
      aria-label={title}
      style={styles.card}
      onPress={() => router.navigate(`/generating/${design.id}`)}
    >
      <StoredImage storageKey={design.sourcePhotoKey} alt="" style={styles.photo} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <DesignProgressBar key={design.id} design={design} />
      </View>
      <Icon name="chevron-forward" color="primary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  photo: { width: sizes.emblem, height: sizes.emblem, borderRadius: radii.field },
  text: { flex: 1, gap: spacing.sm },
});
