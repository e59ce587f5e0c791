import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { borderWidths, colors, radii, sizes, spacing } from "@/config/theme";

const TABS = {
  index: { labelKey: "create", icon: "color-wand" },
  recents: { labelKey: "recents", icon: "images" },
  settings: { labelKey: "settings", icon: "settings" },
} as const;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <BlurView intensity={80} tint="light" style={styles.bar}>
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const { labelKey, icon } = TABS[route.name as keyof typeof TABS];
          const isActive = index === state.index;
          const color = isActive ? "primary" : "textSecondary";
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${labelKey}`)}
              aria-selected={isActive}
              style={styles.tab}
              hasSelectionHaptic
              onPress={() => navigateToTab(route.key)}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size="lg" color={color} />
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
                {t(`common.tabs.${labelKey}`)}
              </AppText>
              <View style={[styles.underline, isActive && styles.activeUnderline]} />
            </PressableScale>
          );
        })}
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", left: 0, right: 0, bottom: 0 },
  tabs: {
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    // On Android, BlurView tints without blurring, so pictures would show through the labels.
    backgroundColor: Platform.OS === "android" ? colors.background : colors.translucentBackground,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  underline: { width: spacing.lg, height: borderWidths.thick, borderRadius: radii.pill },
  activeUnderline: { backgroundColor: colors.primary },
});
