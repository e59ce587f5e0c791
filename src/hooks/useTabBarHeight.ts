import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/config/theme";

/** The tab bar floats over a tab's content, which must end this far from the bottom. */
export function useTabBarHeight(): number {
  return sizes.tabBar + useSafeAreaInsets().bottom;
}
