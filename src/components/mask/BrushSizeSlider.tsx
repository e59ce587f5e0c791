import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/config/theme";

const MIN_BRUSH_SIZE = 10;
const MAX_BRUSH_SIZE = 80;
export const DEFAULT_BRUSH_SIZE = 36;

const SMALL_DOT_SIZE = 5;
const LARGE_DOT_SIZE = 14;

interface BrushSizeSliderProps {
  brushSize: number;
  onChange: (brushSize: number) => void;
  onSlidingChange: (isSliding: boolean) => void;
}

export function BrushSizeSlider({ brushSize, onChange, onSlidingChange }: BrushSizeSliderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.track}>
      <View style={[styles.dot, styles.smallDot]} />
      <Slider
        accessibilityLabel={t("mask.brushSize")}
        aria-valuemin={MIN_BRUSH_SIZE}
        aria-valuemax={MAX_BRUSH_SIZE}
        aria-valuenow={brushSize}
        minimumValue={MIN_BRUSH_SIZE}
        maximumValue={MAX_BRUSH_SIZE}
        step={1}
        // The slider is uncontrolled: `value` only sets where it starts.
        value={DEFAULT_BRUSH_SIZE}
        onValueChange={onChange}
        onSlidingStart={() => onSlidingChange(true)}
        onSlidingComplete={() => onSlidingChange(false)}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={[styles.dot, styles.largeDot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  slider: { flex: 1, height: sizes.touchTarget },
  dot: { borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  smallDot: { width: SMALL_DOT_SIZE, height: SMALL_DOT_SIZE },
  largeDot: { width: LARGE_DOT_SIZE, height: LARGE_DOT_SIZE },
});
