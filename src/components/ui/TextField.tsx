import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/config/theme";

import { AppText } from "./AppText";
import { TextBox, type TextBoxProps } from "./TextBox";

/** A text box with its label above, and its error and `counter` below. */
export function TextField({ counter, ...boxProps }: TextBoxProps & { counter?: string }): ReactNode {
  const { label, error } = boxProps;

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      <TextBox {...boxProps} />
      {Boolean(error ?? counter) && (
        <View style={styles.messages}>
          <AppText variant="caption" color="error" style={styles.error}>
            {error}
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
  messages: { flexDirection: "row", gap: spacing.sm },
  error: { flex: 1 },
});
