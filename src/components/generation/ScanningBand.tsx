import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { borderWidths, colors, durations, gradients } from "@/config/theme";

const BAND_HEIGHT_PERCENT = 35;

/** A band of light that passes down its parent. Under Reduce Motion it stays out of sight. */
export function ScanningBand(): ReactNode {
  const offsetPercent = useSharedValue(-BAND_HEIGHT_PERCENT);
  const scanStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${offsetPercent.get()}%` }] }));

  useEffect(() => {
    const timing = { duration: durations.scan, easing: Easing.inOut(Easing.sin) };
    offsetPercent.set(withRepeat(withTiming(100, timing), -1));
  }, [offsetPercent]);

  return (
    <Animated.View style={[styles.layer, scanStyle]}>
      <LinearGradient colors={gradients.toLight} style={styles.band} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  band: {
    height: `${BAND_HEIGHT_PERCENT}%`,
    borderBottomWidth: borderWidths.thick,
    borderBottomColor: colors.onPhoto,
  },
});
