import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { TextField } from "@/components/ui/TextField";
import { spacing } from "@/config/theme";
import { countCharacters, MAX_REPLACEMENT_LENGTH } from "@/utils/optionsSchema";

import type { PickerProps } from "./pickerProps";

export function ReplacementField({ value, onChange, errorMessage }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const text = value ?? "";
  const suggestions = Object.values(t("options.replacement.suggestions", { returnObjects: true }));

  return (
    <>
      <TextField
        label={t("options.replacement.label")}
        placeholder={t("options.replacement.placeholder")}
        counter={t("options.replacement.counter", {
          length: countCharacters(text),
          maxLength: MAX_REPLACEMENT_LENGTH,
        })}
        error={errorMessage}
        value={text}
        onChangeText={onChange}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <View style={styles.suggestions}>
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
