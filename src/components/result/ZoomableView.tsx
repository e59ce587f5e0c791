import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useViewerZoom } from "@/hooks/useViewerZoom";
import { useZoomStyle } from "@/hooks/useZoomStyle";

/** Fits `children` to the window at `aspectRatio`, and lets the user zoom into them. */
export function ZoomableView({
  aspectRatio,
  children,
}: PropsWithChildren<{ aspectRatio: number }>): ReactNode {
  const window = useWindowDimensions();
  const width = Math.min(window.width, window.height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  const { zoom, gesture } = useViewerZoom({ viewport: window, photo: size });
  const zoomStyle = useZoomStyle(zoom);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, size, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  content: { pointerEvents: "none" },
});
