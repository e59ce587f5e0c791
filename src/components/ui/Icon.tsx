import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { type ColorName, colors, iconSizes } from "@/config/theme";
import type { IconName } from "@/types/icon";

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = "md", color = "textPrimary" }: IconProps): ReactNode {
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}
