import { Image, type ImageProps } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { colors, durations, gradients, sizes, spacing } from "@/config/theme";
import { navigateBack } from "@/utils/navigation";

const FADE_HEIGHT = 120;

/** A picture above a form. The picture takes the spare height, so the keyboard shrinks it. */
export function PictureScreen({
  picture,
  children,
}: PropsWithChildren<{ picture: ImageProps["source"] }>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen isFullBleed>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <View style={[styles.picture, { minHeight: insets.top + sizes.touchTarget + spacing.xxl }]}>
          <Image
            source={picture}
            cachePolicy="memory"
            transition={durations.base}
            style={StyleSheet.absoluteFill}
            accessibilityLabel=""
          />
          <LinearGradient colors={gradients.toBackground} style={styles.bottomFade} />
        </View>
        <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
          {children}
        </View>
      </ScrollView>
      <LinearGradient
        colors={gradients.fromBackground}
        style={[styles.statusBarFade, { height: insets.top + spacing.lg }]}
      />
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" label={t("common.close")} isOnPhoto onPress={navigateBack} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  picture: { flexGrow: 1, backgroundColor: colors.surfaceVariant },
  bottomFade: { position: "absolute", left: 0, right: 0, bottom: -1, height: FADE_HEIGHT, maxHeight: "45%" },
  statusBarFade: { position: "absolute", left: 0, right: 0, top: 0, pointerEvents: "none" },
  close: { position: "absolute", right: spacing.gutter },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
