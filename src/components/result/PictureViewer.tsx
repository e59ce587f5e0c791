import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { PhotoTag } from "@/components/ui/PhotoTag";
import { StoredImage, type StoredImageProps } from "@/components/ui/StoredImage";
import { colors, radii, spacing } from "@/config/theme";

import { ZoomableView } from "./ZoomableView";

const SIDES = ["before", "after"] as const;

interface PictureViewerProps {
  isOpen: boolean;
  before: StoredImageProps;
  after: StoredImageProps;
  aspectRatio: number;
  onClose: () => void;
}

/** The whole picture on the full screen. Switching between before and after keeps the zoom. */
export function PictureViewer({ isOpen, aspectRatio, onClose, ...pictures }: PictureViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [shownSide, setShownSide] = useState<(typeof SIDES)[number]>("after");

  return (
    <Modal
      visible={isOpen}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("result.zoom")}
      onShow={() => setShownSide("after")}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <StatusBar style="light" />
        <ZoomableView aspectRatio={aspectRatio}>
          <StoredImage {...pictures[shownSide]} allowDownscaling={false} style={styles.picture} />
        </ZoomableView>
        <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
          <PhotoTag label={t("result.zoomHint")} style={styles.hint} />
          <IconButton icon="close" label={t("common.close")} isOnPhoto onPress={onClose} />
        </View>
        <View
          role="radiogroup"
          aria-label={t("common.beforeAndAfter")}
          style={[styles.sides, { bottom: insets.bottom + spacing.lg }]}
        >
          {SIDES.map((side) => (
            <Chip
              key={side}
              label={t(`common.${side}`)}
              isSelected={side === shownSide}
              onPress={() => setShownSide(side)}
            />
          ))}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  picture: { flex: 1, backgroundColor: colors.viewerBackground },
  bar: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  sides: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  hint: { flexShrink: 1 },
});
