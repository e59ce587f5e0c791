import { Children, type PropsWithChildren, type ReactNode, useRef } from "react";
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/config/theme";

interface ChoiceStripProps extends PropsWithChildren {
  /** The child to scroll into view when the strip appears, or -1 for none. */
  initialIndex?: number;
}

/** A row of choices that scrolls sideways, out to the screen's edges. */
export function ChoiceStrip({ initialIndex = -1, children }: ChoiceStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);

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
          onLayout={({ nativeEvent }) => {
            if (index === initialIndex) {
              scrollViewRef.current?.scrollTo({ x: nativeEvent.layout.x - sizes.button, animated: false });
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
