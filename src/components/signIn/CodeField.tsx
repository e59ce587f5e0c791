import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { borderWidths, colors, radii, sizes, spacing, typography } from "@/config/theme";
import { CODE_LENGTH } from "@/utils/signInInput";

// iOS sends no touches to a view whose opacity is 0.01 or less, which would disable the Paste menu.
const INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
}

/** Six cells drawn under one input, so that paste, autofill and backspace work as in any field. */
export function CodeField({ code, isInvalid, isDisabled, onChangeText }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && !isDisabled && styles.activeCell,
              isInvalid && styles.invalidCell,
              isDisabled && styles.disabledCell,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "123 456" short. */}
      <TextInput
        aria-label={t("signIn.code.label")}
        value={code}
        onChangeText={onChangeText}
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: borderWidths.thick, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  disabledCell: { borderColor: colors.border, backgroundColor: colors.disabled },
  input: {
    position: "absolute",
    inset: 0,
    opacity: INPUT_OPACITY,
    color: colors.surface,
    fontSize: typography.button.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
