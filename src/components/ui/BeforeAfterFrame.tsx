import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { borderWidths, colors, radii, spacing } from "@/config/theme";

import { PhotoTag } from "./PhotoTag";

export interface BeforeAfterContent {
  /** Each picture must fill its parent. */
  before: ReactNode;
  after: ReactNode;
  beforeLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface BeforeAfterFrameProps extends BeforeAfterContent, PropsWithChildren {
  /** The fraction of the width, from the left, that shows `before`. */
  position: SharedValue<number>;
}

/** Two pictures split by a line. `children` are centered on the line. */
export function BeforeAfterFrame({
  before,
  after,
  beforeLabel,
  position,
  style,
  children,
}: BeforeAfterFrameProps): ReactNode {
  const { t } = useTranslation();
  // Opposite translations clip the picture without a layout pass on each frame.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(position.get() - 1) * 100}%` }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(1 - position.get()) * 100}%` }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(position.get() - 0.5) * 100}%` }],
  }));

  return (
    <View style={[styles.frame, style]}>
      <View style={styles.layer}>
        {after}
        <PhotoTag label={t("common.after")} style={styles.afterTag} />
      </View>
      <Animated.View style={[styles.layer, clipStyle]}>
        <Animated.View style={[styles.layer, contentStyle]}>
          {before}
          <PhotoTag label={beforeLabel ?? t("common.before")} style={styles.beforeTag} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.layer, styles.divider, dividerStyle]}>
        <View style={styles.line} />
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
  layer: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  beforeTag: { position: "absolute", top: spacing.md, left: spacing.md },
  afterTag: { position: "absolute", top: spacing.md, right: spacing.md },
  divider: { alignItems: "center", justifyContent: "center" },
  line: { position: "absolute", height: "100%", width: borderWidths.thick, backgroundColor: colors.onPhoto },
});
