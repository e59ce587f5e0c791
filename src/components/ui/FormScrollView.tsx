import { type ReactNode, useEffect, useRef } from "react";
import {
  Keyboard,
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  TextInput,
  View,
  type ViewInstance,
} from "react-native";

import { sizes } from "@/config/theme";

/** Scrolls its focused field and the label to the top once the keyboard has shortened the screen. */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...scrollProps
}: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - sizes.touchTarget }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
