import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/config/theme";
import { clamp } from "@/utils/clamp";

/** Returns how much wider than at the default text size a label is. */
export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
