import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { colors, sizes, spacing } from "@/config/theme";

const MIN_BRUSH_SIZE = 10;
const MAX_BRUSH_SIZE = 80;
export const DEFAULT_BRUSH_SIZE = 36;

interface BrushSizeSliderProps {
  brushSize: number;
  onChange: (brushSize: number) => void;
  onSlidingChange: (isSliding: boolean) => void;
}

export function BrushSizeSlider({ brushSize, onChange, onSlidingChange }: BrushSizeSliderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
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
      <AppText aria-hidden variant="captionStrong" color="textSecondary" style={styles.value}>
        {brushSize}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: spacing.xl, fontVariant: ["tabular-nums"] },
});
