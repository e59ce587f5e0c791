import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ScanningBand } from "@/components/generation/ScanningBand";
import { ComparisonSlider } from "@/components/ui/ComparisonSlider";
import { IconButton } from "@/components/ui/IconButton";
import { StoredImage } from "@/components/ui/StoredImage";
import { colors, radii, shadows, spacing } from "@/config/theme";
import { useStoredImage } from "@/hooks/useStoredImage";
import type { DesignResponse } from "@/types/api";
import { getOptionsSummary } from "@/utils/designLabels";
import { getResultCardHeight } from "@/utils/getResultCardHeight";

import { PictureViewer } from "./PictureViewer";

interface ResultPictureProps {
  design: DesignResponse;
  beforeKey: string;
  /** True while another version is being made in place. */
  isBusy: boolean;
}

export function ResultPicture({ design, beforeKey, isBusy }: ResultPictureProps): ReactNode {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasDisplayedResult, setHasDisplayedResult] = useState(false);
  const isResultMissing = useStoredImage(design.resultKey).status === "unavailable";
  const isBeforeMissing = useStoredImage(beforeKey).status === "unavailable";

  const height = getResultCardHeight(design, window);
  const before = { storageKey: beforeKey, alt: t("result.beforeAlt") };
  const after = {
    storageKey: design.resultKey,
    previewKey: design.thumbnailKey,
    alt: t("result.afterAlt", { summary: getOptionsSummary(design.options) }),
  };

  return (
    <View style={styles.card}>
      {isBeforeMissing ? (
        <StoredImage {...after} style={[styles.lonePicture, { height }]} />
      ) : (
        <ComparisonSlider
          before={<StoredImage {...before} style={styles.picture} />}
          after={
            <StoredImage {...after} onDisplay={() => setHasDisplayedResult(true)} style={styles.picture} />
          }
          beforeLabel={beforeKey === design.sourcePhotoKey ? undefined : t("result.baseline.originalTag")}
          isReady={hasDisplayedResult || isResultMissing}
          style={{ height }}
        />
      )}
      {isBusy && (
        <View style={styles.overlay}>
          <ScanningBand />
        </View>
      )}
      <View style={styles.zoomButton}>
        <IconButton icon="expand" label={t("result.zoom")} isOnPhoto onPress={() => setIsViewerOpen(true)} />
      </View>
      <PictureViewer
        isOpen={isViewerOpen}
        before={before}
        after={after}
        aspectRatio={design.width / design.height}
        onClose={() => setIsViewerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surfaceVariant, boxShadow: shadows.card },
  picture: { flex: 1 },
  lonePicture: { borderRadius: radii.card },
  overlay: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    borderRadius: radii.card,
    pointerEvents: "none",
  },
  zoomButton: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
