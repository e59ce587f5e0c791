import { type RefObject, useEffect } from "react";
import { Keyboard, type ScrollViewInstance, TextInput, type ViewInstance } from "react-native";

import { sizes } from "@/config/theme";

/** Scrolls the focused field and its label to the top once the keyboard has shortened the screen. */
export function useRevealFocusedInput(
  scrollViewRef: RefObject<ScrollViewInstance | null>,
  contentRef: RefObject<ViewInstance | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - sizes.touchTarget }),
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef, contentRef]);
}
