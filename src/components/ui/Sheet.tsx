import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "@/config/theme";
import { useSheetMotion } from "@/hooks/useSheetMotion";
import type { IconName } from "@/types/icon";

import { AppText } from "./AppText";
import { Emblem } from "./Emblem";
import { FormScrollView } from "./FormScrollView";
import { KeyboardAvoidingContainer } from "./KeyboardAvoidingContainer";
import { TouchBlocker } from "./TouchBlocker";

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  icon?: IconName;
  onClose: () => void;
}

/** A bottom sheet that closes on a drag, a tap outside, or Android's back button. */
export function Sheet({ isOpen, title, icon, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isMounted, openFraction, dragOffset, dragGesture } = useSheetMotion(isOpen, onClose);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * height + dragOffset.get() }],
  }));

  return (
    <Modal
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable role="button" aria-label={t("common.close")} onPress={onClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingContainer style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
          <Animated.View style={[styles.sheet, slideStyle]} onAccessibilityEscape={onClose}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {icon && <Emblem icon={icon} />}
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <FormScrollView
              bounces={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(insets.bottom, spacing.gutter) },
              ]}
            >
              {children}
            </FormScrollView>
          </Animated.View>
        </KeyboardAvoidingContainer>
        <TouchBlocker key={isOpen ? "opening" : "closing"} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  handle: {
    alignSelf: "center",
    width: 2 * spacing.gutter,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
