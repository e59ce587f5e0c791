import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { GestureDetector, useSimultaneousGestures } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { DraftPhotoImage } from "@/components/photo/DraftPhotoImage";
import { PhotoBackdrop } from "@/components/photo/PhotoBackdrop";
import { IconButton } from "@/components/ui/IconButton";
import { colors, MASK_OPACITY, radii, spacing } from "@/config/theme";
import { useCanvasZoom } from "@/hooks/useCanvasZoom";
import { type StrokeOptions, useStrokeGesture } from "@/hooks/useStrokeGesture";
import { useZoomStyle } from "@/hooks/useZoomStyle";
import type { DraftPhoto, Size } from "@/types/draft";
import type { MaskRaster } from "@/types/mask";
import { getDisplayScale } from "@/utils/mask/canvasGeometry";
import { hasMinimumCoverage } from "@/utils/mask/raster";

import { ActiveStroke } from "./ActiveStroke";
import { BrushRing } from "./BrushRing";
import { MarkedBadge } from "./MarkedBadge";
import { MaskShape } from "./MaskShape";

const OUTLINE_WIDTH = 1.5;
/**
 * Android's back gesture takes a drag that starts this close to a side of the screen, at its highest sensitivity.
 * An app can exclude only 200 dp of each side, so the canvas stays outside these zones instead.
 */
const ANDROID_BACK_GESTURE_INSET = 40;

interface MaskCanvasProps extends StrokeOptions {
  photo: DraftPhoto;
  raster: MaskRaster;
  isErasing: boolean;
  isBrushRingVisible: boolean;
}

export function MaskCanvas({
  photo,
  raster,
  isErasing,
  isBrushRingVisible,
  ...strokeOptions
}: MaskCanvasProps): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>(photo);
  const layout = { viewport, photo };
  const { zoom, settledScale, gesture: zoomGesture, resetZoom } = useCanvasZoom(layout);
  const { gesture: strokeGesture, activeStroke } = useStrokeGesture(layout, zoom, strokeOptions);
  const gesture = useSimultaneousGestures(strokeGesture, zoomGesture);
  const zoomStyle = useZoomStyle(zoom);
  const isZoomed = settledScale > 1;

  return (
    <View testID="mask-canvas" style={styles.canvas}>
      <PhotoBackdrop photo={photo} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={t("mask.canvas")}
          style={styles.viewport}
          // The touch must not also count as a click on what it opens, such as the scrim of the consent sheet.
          onTouchEnd={(event) => event.preventDefault()}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          <Animated.View style={[styles.content, zoomStyle]}>
            <DraftPhotoImage photo={photo} contentFit="contain" />
            {/* One opacity for both layers, so that a stroke over the mask does not darken it. */}
            <View needsOffscreenAlphaCompositing style={styles.overlay}>
              <MaskShape
                raster={raster}
                color={colors.mask}
                outlineWidth={OUTLINE_WIDTH / getDisplayScale(layout, settledScale)}
              />
              <ActiveStroke
                stroke={activeStroke}
                photoSize={photo}
                color={isErasing ? colors.onPhoto : colors.mask}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <BrushRing brushSize={strokeOptions.brushSize} isVisible={isBrushRingVisible} />
      {!isZoomed && hasMinimumCoverage(raster) && <MarkedBadge />}
      {isZoomed && (
        <View style={styles.fitButton}>
          <IconButton icon="contract-outline" label={t("mask.fit")} isOnPhoto onPress={resetZoom} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: Platform.OS === "android" ? ANDROID_BACK_GESTURE_INSET : spacing.sm,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  viewport: { position: "absolute", inset: 0 },
  content: { flex: 1, pointerEvents: "none" },
  overlay: { position: "absolute", inset: 0, opacity: MASK_OPACITY },
  fitButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
