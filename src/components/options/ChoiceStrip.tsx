import { Children, type PropsWithChildren, type ReactNode, useRef } from "react";
import { ScrollView, type ScrollViewInstance, StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing } from "@/config/theme";

interface ChoiceStripProps extends PropsWithChildren {
  /** The child to scroll into view when the strip appears, or -1 for none. */
  initialIndex?: number;
}

/** A row of choices that scrolls sideways, out to the screen's edges. */
export function ChoiceStrip({ initialIndex = -1, children }: ChoiceStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const window = useWindowDimensions();

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {Children.map(children, (child, index) => (
        <View
          onLayout={({ nativeEvent: { layout } }) => {
            if (index === initialIndex && layout.x + layout.width > window.width) {
              scrollViewRef.current?.scrollTo({ x: layout.x - sizes.button, animated: false });
            }
          }}
        >
          {child}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
