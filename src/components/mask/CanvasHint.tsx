import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { colors, radii, spacing } from "@/config/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { EditorMode, MaskRaster } from "@/types/mask";
import { hasMinimumCoverage } from "@/utils/mask/raster";

interface CanvasHintProps {
  raster: MaskRaster;
  mode: EditorMode;
  isLoading: boolean;
  isSelecting: boolean;
}

type Hint = EditorMode | "loading" | "selecting" | "belowMinimum";

function getHint({ raster, mode, isLoading, isSelecting }: CanvasHintProps): Hint | null {
  if (isLoading) return "loading";
  if (isSelecting) return "selecting";
  if (raster.markedPixelCount === 0) return mode;
  return hasMinimumCoverage(raster) ? null : "belowMinimum";
}

/** Says what to do next, or what the editor is waiting for. Touches pass through it. */
export function CanvasHint(props: CanvasHintProps): ReactNode {
  const { t } = useTranslation();
  const hint = getHint(props);
  const message = hint ? t(`mask.hints.${hint}`) : undefined;
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.hint}>
      {(props.isLoading || props.isSelecting) && <ActivityIndicator color={colors.onPhoto} aria-hidden />}
      <AppText variant="captionStrong" color="onPhoto">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.photoControl,
    pointerEvents: "none",
  },
});
