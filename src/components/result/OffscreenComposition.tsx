import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import type { CaptureRequest } from "@/hooks/useCompositionCapture";

import { CompositionView } from "./CompositionView";

const OUTPUT_WIDTH_PIXELS = 1536;

/** Lays out a composition beside the screen, at the size that its capture should have on any phone. */
export function OffscreenComposition({ composition, viewRef, onPanelDisplayed }: CaptureRequest): ReactNode {
  const width = OUTPUT_WIDTH_PIXELS / PixelRatio.get();
  return (
    <View aria-hidden style={[styles.offscreen, { left: -2 * width, width }]}>
      <View ref={viewRef} collapsable={false}>
        <CompositionView composition={composition} width={width} onPanelDisplayed={onPanelDisplayed} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: "absolute", top: 0 },
});
