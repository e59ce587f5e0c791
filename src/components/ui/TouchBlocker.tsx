import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { durations } from "@/config/theme";

/**
 * Takes every touch on its parent for the length of a transition, so that the second tap of a double tap
 * does not press the control that has just appeared under the finger. A new `key` restarts it.
 */
export function TouchBlocker(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), durations.slow);
    return () => clearTimeout(timer);
  }, []);

  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
