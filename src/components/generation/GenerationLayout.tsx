import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CenteredMessage } from "@/components/ui/CenteredMessage";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { StoredImage } from "@/components/ui/StoredImage";
import { TouchBlocker } from "@/components/ui/TouchBlocker";
import { colors, gradients, radii, shadows, spacing } from "@/config/theme";
import type { DesignResponse } from "@/types/api";

const BACKDROP_BLUR_RADIUS = 40;
const PHOTO_HEIGHT_FRACTION = 0.34;

interface GenerationLayoutProps extends PropsWithChildren {
  design: DesignResponse;
  title: string;
  message: string;
  /** Covers the sharp copy of the photo. */
  photoOverlay: ReactNode;
  footer: ReactNode;
}

/** The photo, sharp over a blurred copy of itself, above a title and the screen's actions. */
export function GenerationLayout({
  design,
  title,
  message,
  photoOverlay,
  footer,
  children,
}: GenerationLayoutProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const aspectRatio = design.width / design.height;
  const photoWidth = Math.min(
    window.height * PHOTO_HEIGHT_FRACTION * aspectRatio,
    window.width - 2 * spacing.xxl,
  );

  return (
    <Screen isFullBleed>
      <View style={[styles.body, { paddingTop: insets.top }]}>
        <View aria-hidden style={styles.layer}>
          <StoredImage
            storageKey={design.sourcePhotoKey}
            blurRadius={BACKDROP_BLUR_RADIUS}
            alt=""
            style={[styles.layer, styles.backdrop]}
          />
          <LinearGradient colors={gradients.toBackground} locations={[0.1, 0.7]} style={styles.layer} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={[styles.photoCard, { width: photoWidth, aspectRatio }]}>
            <View style={styles.photoClip}>
              <StoredImage
                storageKey={design.sourcePhotoKey}
                alt={t("generation.photo")}
                style={styles.layer}
              />
              {photoOverlay}
            </View>
          </View>
          <CenteredMessage title={title} message={message} />
          {children}
        </ScrollView>
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
      {/* Retry replaces the footer's buttons without a change of screen. */}
      <TouchBlocker />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: "hidden" },
  layer: { position: "absolute", inset: 0 },
  backdrop: { opacity: 0.8 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gutter,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  photoCard: {
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  photoClip: { flex: 1, overflow: "hidden", borderRadius: radii.sheet - spacing.xs },
});
