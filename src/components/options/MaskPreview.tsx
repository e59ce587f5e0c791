import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MaskedPhoto } from "@/components/mask/MaskedPhoto";
import { PhotoBackdrop } from "@/components/photo/PhotoBackdrop";
import { gradients, radii, sizes } from "@/config/theme";
import { useDraftStore } from "@/stores/draftStore";
import type { DraftPhoto, Size } from "@/types/draft";
import { getDisplayScale } from "@/utils/mask/canvasGeometry";
import { parseColorHex } from "@/utils/optionsSchema";

/** Fills a parent of size `viewport` with the whole photo, so that no part of the marked area is cropped. */
export function MaskPreview({ photo, viewport }: { photo: DraftPhoto; viewport: Size }): ReactNode {
  const colorHex = useDraftStore((draft) => parseColorHex(draft.options.colorHex));
  const scale = getDisplayScale({ viewport, photo }, 1);
  const topGap = Math.round(viewport.height - scale * photo.height);
  const fadeHeight = topGap + sizes.touchTarget;

  return (
    <View style={styles.preview}>
      <PhotoBackdrop photo={photo} />
      <View style={{ width: scale * photo.width, height: scale * photo.height }}>
        <MaskedPhoto tintColor={colorHex} />
      </View>
      {topGap > 0 && (
        <LinearGradient
          colors={gradients.toClear}
          locations={[topGap / fadeHeight, 1]}
          style={[styles.topFade, { height: fadeHeight }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: "hidden",
  },
  // Hides the top edge of a photo that is shorter than the viewport.
  topFade: { position: "absolute", top: 0, left: 0, right: 0 },
});
