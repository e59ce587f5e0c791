import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { borderWidths, type ColorName, colors, radii, sizes, spacing } from "@/config/theme";
import type { IconName } from "@/types/icon";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";

export interface Action {
  label: string;
  onPress: () => void;
}

interface Appearance {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const APPEARANCES = {
  filled: { content: "onPrimary", fill: "primary" },
  outlined: { content: "primary", fill: "surface", outline: "primary" },
  tonal: { content: "textPrimary", fill: "surfaceVariant" },
  plain: { content: "primary" },
  destructive: { content: "onPrimary", fill: "error" },
  onPhoto: { content: "onPhoto", fill: "photoControl" },
} satisfies Record<string, Appearance>;

interface ButtonProps extends Action {
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getDisabledAppearance({ fill }: Appearance): Appearance {
  return { content: "textSecondary", fill: fill && "disabled" };
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const appearance: Appearance = APPEARANCES[variant];
  const { content, fill, outline } = isDisabled ? getDisabledAppearance(appearance) : appearance;

  return (
    <PressableScale
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: borderWidths.thin, borderColor: colors[outline] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? "sm" : "md"} color={content} />}
      <AppText
        variant={isCompact ? "captionStrong" : "button"}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
