import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { spacing } from "@/config/theme";
import { useStoredImage } from "@/hooks/useStoredImage";
import type { DesignResponse } from "@/types/api";

interface BaselinePickerProps {
  design: DesignResponse;
  isOriginalShown: boolean;
  onChange: (isOriginalShown: boolean) => void;
}

/** Chooses the slider's "before" for a design that was made from another. Renders nothing otherwise. */
export function BaselinePicker({ design, isOriginalShown, onChange }: BaselinePickerProps): ReactNode {
  const { t } = useTranslation();
  // Fetched ahead of the choice, so that it also works offline.
  useStoredImage(design.originalPhotoKey);
  if (design.originalPhotoKey === design.sourcePhotoKey) return null;

  return (
    <View role="radiogroup" aria-label={t("result.baseline.label")} style={styles.picker}>
      <AppText variant="caption" color="textSecondary" aria-hidden style={styles.label}>
        {t("result.baseline.label")}
      </AppText>
      <View style={styles.choices}>
        <Chip
          label={t("result.baseline.previous")}
          isSelected={!isOriginalShown}
          onPress={() => onChange(false)}
        />
        <Chip
          label={t("result.baseline.original")}
          isSelected={isOriginalShown}
          onPress={() => onChange(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  label: { flexGrow: 1 },
  choices: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
