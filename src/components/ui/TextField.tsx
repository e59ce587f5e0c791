import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { borderWidths, colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from "@/config/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  leading?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  counter,
  leading,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      {Boolean(error ?? hint ?? counter) && (
        <View style={styles.messages}>
          <AppText variant="caption" color={error ? "error" : "textSecondary"} style={styles.message}>
            {error ?? hint}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {counter}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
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
  messages: { flexDirection: "row", gap: spacing.sm },
  message: { flex: 1 },
});
