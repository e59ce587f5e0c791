import { useSegments } from "expo-router";
import type { ReactNode } from "react";

import { TouchBlocker } from "@/components/ui/TouchBlocker";

/** Blocks touches after each change of screen. A change of tab leaves the tab bar under the finger. */
export function NavigationTouchBlocker(): ReactNode {
  const segments = useSegments();
  return <TouchBlocker key={segments[0] === "(tabs)" ? "(tabs)" : segments.join("/")} />;
}
