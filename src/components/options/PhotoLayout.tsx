import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DraftPhotoImage } from "@/components/photo/DraftPhotoImage";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { IconButton } from "@/components/ui/IconButton";
import { colors, gradients, sizes, spacing } from "@/config/theme";
import type { DraftPhoto } from "@/types/draft";
import { navigateBack } from "@/utils/navigation";

import { useGenerateFooterHeight } from "./GenerateFooter";
import { MaskPreview } from "./MaskPreview";

const MIN_PHOTO_HEIGHT_FRACTION = 0.26;
// A phone's landscape photo then fills the width.
const MASK_PREVIEW_ASPECT_RATIO = 4 / 3;
const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface PhotoLayoutProps extends PropsWithChildren {
  photo: DraftPhoto;
  hasMask: boolean;
}

/** Scrolls `children` below the photo, which extends under the status bar and takes the height they leave. */
export function PhotoLayout({ photo, hasMask, children }: PhotoLayoutProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Not the scroll view's own height, or the choices would move whenever the footer shows a notice.
  const minContentHeight = window.height - useGenerateFooterHeight();
  const minHeight = hasMask
    ? window.width / MASK_PREVIEW_ASPECT_RATIO
    : window.height * MIN_PHOTO_HEIGHT_FRACTION;
  // A masked photo is not cropped, so more height would only add a blank band above it.
  const fullWidthHeight = (window.width * photo.height) / photo.width;
  const maxHeight = hasMask ? Math.max(minHeight, fullWidthHeight + insets.top) : undefined;
  const [photoHeight, setPhotoHeight] = useState(minHeight);
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const coverOffset = photoHeight - toolbarBottom;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const toolbarFillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [coverOffset / 2, coverOffset], [0, 1], "clamp"),
  }));

  return (
    <View style={styles.container}>
      <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
        <LinearGradient
          colors={gradients.fromBackground}
          style={[styles.statusBarFade, { height: insets.top }]}
        />
        <Animated.View style={[styles.toolbarFill, toolbarFillStyle]} />
        <IconButton icon="chevron-back" label={t("common.back")} isOnPhoto onPress={navigateBack} />
        {hasMask ? (
          <Button
            label={t("options.editArea")}
            icon="brush-outline"
            variant="onPhoto"
            isCompact
            onPress={() => router.navigate("/create/mask")}
          />
        ) : (
          <Button
            label={t("options.changePhoto")}
            variant="onPhoto"
            isCompact
            onPress={() => router.dismissTo("/create/source")}
          />
        )}
      </View>
      <FormScrollView
        coveredHeight={toolbarBottom}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        bounces={false}
        contentContainerStyle={{ minHeight: minContentHeight }}
      >
        <View
          style={[styles.photo, { minHeight, maxHeight }]}
          onLayout={({ nativeEvent }) => setPhotoHeight(nativeEvent.layout.height)}
        >
          {hasMask ? (
            <MaskPreview photo={photo} viewport={{ width: window.width, height: photoHeight }} />
          ) : (
            <>
              <DraftPhotoImage photo={photo} contentFit="cover" />
              <LinearGradient colors={gradients.toBackground} style={styles.bottomFade} />
            </>
          )}
        </View>
        <View style={[styles.choices, hasMask && styles.choicesBelowMask]}>{children}</View>
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  toolbar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  statusBarFade: { position: "absolute", top: 0, left: 0, right: 0 },
  toolbarFill: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  photo: { flexGrow: 1, justifyContent: "flex-end" },
  bottomFade: { height: sizes.row },
  choices: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  choicesBelowMask: { gap: spacing.md, paddingTop: spacing.md },
});
