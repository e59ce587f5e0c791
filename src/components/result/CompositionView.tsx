import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, type TextStyle, View } from "react-native";

import { Grid } from "@/components/ui/Grid";
import { StoredImage } from "@/components/ui/StoredImage";
import { type ColorName, colors, radii, spacing, typography } from "@/config/theme";
import type { Composition } from "@/utils/composition";

// At this width, text and spacing have their sizes from the theme.
const REFERENCE_WIDTH = 353;

interface CompositionViewProps {
  composition: Composition;
  width: number;
  onPanelDisplayed?: (panelIndex: number) => void;
}

/** Draws the picture to share. Everything scales with `width`, and nothing with the phone's text size. */
export function CompositionView({ composition, width, onPanelDisplayed }: CompositionViewProps): ReactNode {
  const { t } = useTranslation();
  const { heading, panels, panelAspectRatio, columnCount } = composition;
  const scale = width / REFERENCE_WIDTH;
  const gap = spacing.sm * scale;

  function renderText(text: string, variant: keyof typeof typography, color: ColorName): ReactNode {
    const { fontFamily, fontSize, lineHeight } = typography[variant];
    const style: TextStyle = { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
    return (
      <Text allowFontScaling={false} numberOfLines={3} style={[style, { color: colors[color] }]}>
        {text}
      </Text>
    );
  }

  return (
    <View style={[styles.page, { width, gap, padding: spacing.md * scale }]}>
      {renderText(heading, "bodyStrong", "textPrimary")}
      <Grid columnCount={columnCount} gap={gap}>
        {panels.map(({ storageKey, previewKey, tag, caption }, index) => (
          <View key={tag} style={{ gap: gap / 2 }}>
            <StoredImage
              storageKey={storageKey}
              previewKey={previewKey}
              alt=""
              onDisplay={() => onPanelDisplayed?.(index)}
              style={{ aspectRatio: panelAspectRatio, borderRadius: radii.inset * scale }}
            />
            <View style={[styles.tag, { margin: gap, paddingHorizontal: gap, paddingVertical: gap / 2 }]}>
              {renderText(tag, "captionStrong", "onPrimary")}
            </View>
            {caption && renderText(caption, "footnote", "textPrimary")}
          </View>
        ))}
      </Grid>
      <View style={styles.footer}>
        {renderText(t("common.appName"), "captionStrong", "primary")}
        {renderText(t("result.share.footnote"), "footnote", "textSecondary")}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface },
  tag: { position: "absolute", top: 0, left: 0, borderRadius: radii.pill, backgroundColor: colors.primary },
  footer: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
