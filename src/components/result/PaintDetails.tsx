import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChoiceStrip } from "@/components/options/ChoiceStrip";
import { GenerationErrorNotice } from "@/components/options/GenerationErrorNotice";
import { PaintSwatch } from "@/components/options/PaintSwatch";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { PAINT_COLORS } from "@/config/paintColors";
import { borderWidths, colors, radii, sizes, spacing } from "@/config/theme";
import type { Repaint } from "@/hooks/useRepaint";
import type { DesignResponse } from "@/types/api";
import { findPaintColorName } from "@/utils/designLabels";

const SWATCH_COLORS = Object.values(PAINT_COLORS);

/** What to ask for at the paint store, and a row of other colors. Renders nothing for the other tools. */
export function PaintDetails({ design, repaint }: { design: DesignResponse; repaint: Repaint }): ReactNode {
  const { t } = useTranslation();
  const { colorHex, finish } = design.options;
  const [initialIndex] = useState(SWATCH_COLORS.findIndex((swatchHex) => swatchHex === colorHex));
  if (!colorHex || !finish) return null;

  return (
    <View style={styles.section}>
      <AppText variant="bodyStrong" role="heading">
        {t("result.paint.tryAnother")}
      </AppText>
      <View role="radiogroup" aria-label={t("result.paint.tryAnother")}>
        <ChoiceStrip initialIndex={initialIndex}>
          {SWATCH_COLORS.map((swatchHex) => (
            <PaintSwatch
              key={swatchHex}
              colorHex={swatchHex}
              isSelected={swatchHex === (repaint.pendingColorHex ?? colorHex)}
              onSelect={() => repaint.tryColor(swatchHex)}
              style={styles.swatch}
            />
          ))}
        </ChoiceStrip>
      </View>
      <GenerationErrorNotice error={repaint.startError} />
      {repaint.hasFailed && <Notice tone="error" message={t("result.paint.failed")} />}
      <View style={styles.card}>
        <View style={[styles.sample, { backgroundColor: colorHex }]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {findPaintColorName(colorHex) ?? t("result.paint.customColor")}
          </AppText>
          <AppText variant="captionStrong" color="primary" selectable>
            {t("result.paint.details", { colorHex, finish: t(`catalog.finishes.${finish}`) })}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t("result.paint.sampleAdvice")}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  swatch: { minWidth: sizes.emblem + spacing.sm },
  card: {
    marginTop: spacing.xs,
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sample: {
    width: sizes.emblem + spacing.sm,
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.swatchOutline,
  },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.xs },
});
