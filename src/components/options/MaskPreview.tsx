import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MaskedPhoto } from "@/components/mask/MaskedPhoto";
import { PhotoBackdrop } from "@/components/photo/PhotoBackdrop";
import { radii } from "@/config/theme";
import { useDraftStore } from "@/stores/draftStore";
import type { DraftPhoto, Size } from "@/types/draft";
import { getDisplayScale } from "@/utils/mask/canvasGeometry";
import { parseColorHex } from "@/utils/optionsSchema";

/** Fills a parent of size `viewport` with the whole photo, so that no part of the marked area is cropped. */
export function MaskPreview({ photo, viewport }: { photo: DraftPhoto; viewport: Size }): ReactNode {
  const colorHex = useDraftStore((draft) => parseColorHex(draft.options.colorHex));
  const scale = getDisplayScale({ viewport, photo }, 1);

  return (
    <View style={styles.preview}>
      <PhotoBackdrop photo={photo} />
      <View style={{ width: scale * photo.width, height: scale * photo.height }}>
        <MaskedPhoto tintColor={colorHex} />
      </View>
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
});
