import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, durations, radii, shadows, sizes, spacing } from "@/config/theme";
import { hideToast, useToastStore } from "@/stores/toastStore";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? durations.actionToast : durations.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp.duration(durations.base)}
          exiting={FadeOutUp.duration(durations.fast)}
          style={[styles.toast, !toast.action && styles.compact]}
        >
          <Icon name={toast.tone === "success" ? "checkmark-circle" : "alert-circle"} color="onPhoto" />
          <AppText
            variant="bodyStrong"
            color="onPhoto"
            style={[styles.message, toast.action && styles.messageBesideAction]}
          >
            {toast.message}
          </AppText>
          {toast.action && (
            <PressableScale
              style={styles.action}
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            >
              <AppText variant="bodyStrong" color="badgeBackground">
                {toast.action.label}
              </AppText>
            </PressableScale>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.gutter, right: spacing.gutter, pointerEvents: "box-none" },
  toast: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.raised,
  },
  // Leaves the header's buttons uncovered.
  compact: { alignSelf: "center", borderRadius: radii.sheet },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  // Only here, because in React Native a growing child stretches the compact toast to the full width.
  messageBesideAction: { flexGrow: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
