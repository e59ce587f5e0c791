import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SHOWCASES } from "@/config/showcases";
import { borderWidths, colors, radii, shadows, spacing } from "@/config/theme";

const PICTURE_ASPECT_RATIO = 3;

/** The card at the top of Settings: a strip of a finished room above `children`. */
export function PictureCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.card}>
      <Image
        source={SHOWCASES.furnish.after}
        contentPosition={{ top: "62%", left: "50%" }}
        style={styles.picture}
        accessibilityLabel=""
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  picture: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
  content: { gap: spacing.md, padding: spacing.md },
});
