import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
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
import { IconButton } from "@/components/ui/IconButton";
import { colors, gradients, sizes, spacing } from "@/config/theme";
import type { DraftPhoto } from "@/types/draft";
import { navigateBack } from "@/utils/navigation";

const PHOTO_HEIGHT_FRACTION = 0.29;
const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** Scrolls `children` below the photo, which extends under the status bar. */
export function PhotoLayout({ photo, children }: PropsWithChildren<{ photo: DraftPhoto }>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;
  const coverOffset = photoHeight - insets.top - TOOLBAR_HEIGHT;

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
        <Button
          label={t("options.changePhoto")}
          variant="onPhoto"
          isCompact
          onPress={() => router.dismissTo("/create/source")}
        />
      </View>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16} bounces={false}>
        <View style={[styles.photo, { height: photoHeight }]}>
          <DraftPhotoImage photo={photo} contentFit="cover" />
          <LinearGradient colors={gradients.toBackground} style={styles.bottomFade} />
        </View>
        {children}
      </Animated.ScrollView>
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
  photo: { justifyContent: "flex-end", backgroundColor: colors.surfaceVariant },
  bottomFade: { height: sizes.row },
});
