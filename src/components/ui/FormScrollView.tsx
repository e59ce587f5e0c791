import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, type ScrollViewProps, TextInput, View, type ViewInstance } from "react-native";
import Animated from "react-native-reanimated";

import { sizes } from "@/config/theme";

interface FormScrollViewProps extends ScrollViewProps {
  /** The height of a toolbar that overlays the top of the view. */
  coveredHeight?: number;
}

/** Scrolls its focused field and the label to the top once the keyboard has shortened the screen. */
export function FormScrollView({
  coveredHeight = 0,
  contentContainerStyle,
  children,
  ...scrollProps
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const contentRef = useRef<ViewInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - coveredHeight - sizes.touchTarget }),
      );
    });
    return () => subscription.remove();
  }, [coveredHeight]);

  return (
    <Animated.ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </Animated.ScrollView>
  );
}
