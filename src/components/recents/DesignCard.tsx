import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DesignTitle } from "@/components/result/DesignTitle";
import { AppText } from "@/components/ui/AppText";
import { PressableScale } from "@/components/ui/PressableScale";
import { StoredImage } from "@/components/ui/StoredImage";
import { gradients, radii, spacing } from "@/config/theme";
import { useStoredImage } from "@/hooks/useStoredImage";
import type { DesignResponse } from "@/types/api";
import { getDesignTitle } from "@/utils/designLabels";
import { playImpactHaptic } from "@/utils/haptics";
import { getToolAndDate } from "@/utils/resultLabels";

import { CARD_ASPECT_RATIO, CELL_PADDING } from "./gridLayout";

export function DesignCard({
  design,
  onDelete,
}: {
  design: DesignResponse;
  onDelete: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const toolAndDate = getToolAndDate(design);
  const hasPicture = useStoredImage(design.thumbnailKey).status !== "unavailable";
  const textColor = hasPicture ? "onPhoto" : "textPrimary";

  return (
    <View style={styles.cell}>
      <PressableScale
        aria-label={`${getDesignTitle(design)}, ${toolAndDate}`}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={onDelete}
        onPress={() => router.navigate(`/result/${design.id}`)}
        onLongPress={() => {
          playImpactHaptic();
          onDelete();
        }}
        style={styles.card}
      >
        {/* The key keeps a recycled cell from showing its last picture. */}
        <StoredImage key={design.id} storageKey={design.thumbnailKey} alt="" style={styles.thumbnail} />
        <View style={styles.caption}>
          {hasPicture && (
            <LinearGradient colors={gradients.toDark} locations={[0, 0.6]} style={StyleSheet.absoluteFill} />
          )}
          <DesignTitle design={design} variant="bodyStrong" color={textColor} />
          <AppText variant="footnote" color={textColor}>
            {toolAndDate}
          </AppText>
        </View>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    justifyContent: "flex-end",
    borderRadius: radii.card,
    overflow: "hidden",
  },
  thumbnail: { position: "absolute", inset: 0, pointerEvents: "none" },
  caption: { padding: spacing.md, paddingTop: spacing.xxl + spacing.sm },
});
