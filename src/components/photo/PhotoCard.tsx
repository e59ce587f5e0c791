import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { gradients, radii, shadows, spacing } from "@/config/theme";
import type { DraftPhoto, Size } from "@/types/draft";
import { getDisplayScale } from "@/utils/mask/canvasGeometry";

import { DraftPhotoImage } from "./DraftPhotoImage";
import { PhotoBackdrop } from "./PhotoBackdrop";

/** The whole photo, as large as the remaining space allows. */
export function PhotoCard({ photo }: { photo: DraftPhoto }): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const scale = getDisplayScale({ viewport, photo }, 1);

  return (
    <View style={styles.card}>
      <PhotoBackdrop photo={photo} />
      <LinearGradient colors={gradients.vignette} style={StyleSheet.absoluteFill} />
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <View style={[styles.photo, { width: scale * photo.width, height: scale * photo.height }]}>
          <DraftPhotoImage photo={photo} contentFit="cover" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  viewport: { position: "absolute", inset: spacing.gutter, alignItems: "center", justifyContent: "center" },
  photo: { borderRadius: radii.card, boxShadow: shadows.raised, overflow: "hidden" },
});
