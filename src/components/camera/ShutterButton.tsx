import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { PressableScale } from "@/components/ui/PressableScale";
import { colors, radii, shadows, spacing } from "@/config/theme";

const DIAMETER = 78;

interface ShutterButtonProps {
  isReady: boolean;
  isCapturing: boolean;
  onPress: () => void;
}

export function ShutterButton({ isReady, isCapturing, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t("photo.camera.shutter")}
      aria-busy={isCapturing}
      disabled={!isReady || isCapturing}
      onPress={onPress}
      style={[styles.ring, !isReady && styles.disabled]}
    >
      <View style={styles.disc}>
        {isCapturing && <ActivityIndicator color={colors.primary} aria-hidden />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: "center",
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.onPhoto,
    boxShadow: shadows.raised,
  },
  disc: { flex: 1, justifyContent: "center", borderRadius: radii.pill, backgroundColor: colors.onPhoto },
  disabled: { opacity: 0.4 },
});
