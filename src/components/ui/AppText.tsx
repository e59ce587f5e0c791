import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorName, colors, MAX_FONT_SCALE, typography } from "@/config/theme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...textProps}
    />
  );
}
