import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/config/theme";
import { useDraftPhotoSource } from "@/hooks/useDraftPhotoSource";
import type { DraftPhoto } from "@/types/draft";

const BLUR_RADIUS = 40;
const PHOTO_OPACITY = 0.4;

/** Fills the space around an uncropped photo with a pale, blurred copy of it. */
export function PhotoBackdrop({ photo }: { photo: DraftPhoto }): ReactNode {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Image
        source={useDraftPhotoSource(photo)}
        accessibilityLabel=""
        blurRadius={BLUR_RADIUS}
        cachePolicy="memory"
        style={styles.photo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.surfaceVariant, overflow: "hidden" },
  photo: { position: "absolute", inset: -BLUR_RADIUS, opacity: PHOTO_OPACITY },
});
