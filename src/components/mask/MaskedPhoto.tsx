import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DraftPhotoImage } from "@/components/photo/DraftPhotoImage";
import { colors, MASK_OPACITY } from "@/config/theme";
import { useDraftMaskRaster } from "@/hooks/useDraftMaskRaster";
import { useDraftStore } from "@/stores/draftStore";

import { MaskShape } from "./MaskShape";

const TINT_OPACITY = 0.8;

interface MaskedPhotoProps {
  /** Shows the marked area in this color instead of the mask color. */
  tintColor?: string;
}

/** The draft's photo with its marked area, if it has one, filling the parent. */
export function MaskedPhoto({ tintColor }: MaskedPhotoProps): ReactNode {
  const photo = useDraftStore((draft) => draft.photo);
  const { data: raster } = useDraftMaskRaster();
  if (!photo) return null;

  return (
    <View style={styles.container}>
      <DraftPhotoImage photo={photo} contentFit="cover" />
      {raster && (
        <View style={[StyleSheet.absoluteFill, { opacity: tintColor ? TINT_OPACITY : MASK_OPACITY }]}>
          <MaskShape raster={raster} color={tintColor ?? colors.mask} contentFit="cover" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, overflow: "hidden" },
});
