import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { borderWidths, colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from "@/config/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export interface TextBoxProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  error?: string;
  leading?: ReactNode;
}

/** An outlined text input. It gives `label` and `error` to screen readers; the caller displays them. */
export function TextBox({ label, error, leading, ...inputProps }: TextBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.row,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
    color: colors.textPrimary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, paddingVertical: spacing.md, textAlignVertical: "top" },
});
