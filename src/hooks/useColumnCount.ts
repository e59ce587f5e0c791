import { useWindowDimensions } from "react-native";

import { spacing } from "@/config/theme";
import { clamp } from "@/utils/clamp";

import { useTextScale } from "./useTextScale";

/** Returns how many columns fit between the gutters without breaking a label of `minColumnWidth`. */
export function useColumnCount(minColumnWidth: number, maxColumnCount: number): number {
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const columnCount = Math.floor(availableWidth / (minColumnWidth * useTextScale()));
  return clamp(columnCount, 1, maxColumnCount);
}
