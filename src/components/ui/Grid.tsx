import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface GridProps extends PropsWithChildren {
  columnCount: number;
  gap: number;
}

/** Lays out a short list in equal columns. */
export function Grid({ columnCount, gap, children }: GridProps): ReactNode {
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        // Rounding down keeps the sum of the columns from exceeding 100% and wrapping early.
        <View style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: gap / 2 }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
