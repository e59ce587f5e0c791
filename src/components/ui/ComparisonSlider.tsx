import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { colors, radii, shadows, sizes } from "@/config/theme";
import { useDividerGesture } from "@/hooks/useDividerGesture";

import { type BeforeAfterContent, BeforeAfterFrame } from "./BeforeAfterFrame";
import { Icon } from "./Icon";

const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ComparisonSliderProps extends BeforeAfterContent {
  /** The wipe that reveals `after` waits until this is true. */
  isReady?: boolean;
}

export function ComparisonSlider({ isReady = true, ...content }: ComparisonSliderProps): ReactNode {
  const { t } = useTranslation();
  const { position, restingPosition, gesture, moveDivider, onLayout } = useDividerGesture(isReady);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // On iOS, role="slider" does not give the trait that VoiceOver's swipes need.
        accessibilityRole="adjustable"
        aria-label={t("common.beforeAndAfter")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(restingPosition * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === "increment" ? 1 : -1;
          moveDivider(restingPosition + direction * ACCESSIBILITY_STEP);
        }}
        onLayout={onLayout}
      >
        <BeforeAfterFrame position={position} {...content}>
          <View style={styles.handle}>
            <Icon name="chevron-back" size="sm" />
            <Icon name="chevron-forward" size="sm" />
          </View>
        </BeforeAfterFrame>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
