import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE, spacing } from "@/config/theme";

/** Returns how much wider than at the default text size a label is. */
export function useTextScale(): number {
  return Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE));
}

/** Returns how many columns fit between the gutters without breaking a label of `minColumnWidth`. */
export function useColumnCount(minColumnWidth: number, maxColumnCount: number): number {
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const columnCount = Math.floor(availableWidth / (minColumnWidth * useTextScale()));
  return Math.max(1, Math.min(columnCount, maxColumnCount));
}
