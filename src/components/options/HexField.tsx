import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TextBox } from "@/components/ui/TextBox";
import { borderWidths, colors, iconSizes, radii, spacing } from "@/config/theme";
import { useTextScale } from "@/hooks/useTextScale";
import { parseColorHex } from "@/utils/optionsSchema";

import type { PickerProps } from "./pickerProps";

const BOX_WIDTH = 148;

/** The label and the hint are laid out beside the box, which leaves room for the finishes below. */
export function HexField({ value, onChange, errorMessage }: Omit<PickerProps, "tool">): ReactNode {
  const { t } = useTranslation();
  const boxWidth = BOX_WIDTH * useTextScale();
  const backgroundColor = parseColorHex(value) ?? colors.surfaceVariant;

  return (
    <View style={styles.field}>
      <View style={styles.text}>
        <AppText variant="captionStrong">{t("options.hex.label")}</AppText>
        <AppText variant="footnote" color={errorMessage ? "error" : "textSecondary"}>
          {errorMessage ?? t("options.hex.hint")}
        </AppText>
      </View>
      <View style={[styles.box, { flexBasis: boxWidth }]}>
        <TextBox
          label={t("options.hex.label")}
          placeholder={t("options.hex.placeholder")}
          error={errorMessage}
          value={value ?? ""}
          onChangeText={onChange}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          leading={<View style={[styles.preview, { backgroundColor }]} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: BOX_WIDTH },
  box: { flexGrow: 1 },
  preview: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.swatchOutline,
  },
});
