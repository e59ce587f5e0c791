import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Grid } from "@/components/ui/Grid";
import { FINISH_SHEEN } from "@/config/options";
import { colors, gradients, sizes, spacing } from "@/config/theme";
import { useDraftStore } from "@/stores/draftStore";
import { getKeys } from "@/utils/getKeys";
import { parseColorHex } from "@/utils/optionsSchema";

import { ChoiceTile } from "./ChoiceTile";
import type { PickerProps } from "./pickerProps";

export function FinishPicker({ value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useDraftStore(
    (draft) => parseColorHex(draft.options.colorHex) ?? colors.borderStrong,
  );

  return (
    <View role="radiogroup" aria-label={t("options.headings.finish")}>
      <Grid columnCount={3} gap={spacing.xs}>
        {getKeys(FINISH_SHEEN).map((finish) => (
          <ChoiceTile
            key={finish}
            label={t(`catalog.finishes.${finish}`)}
            hint={t(`options.finishHints.${finish}`)}
            isSelected={finish === value}
            onSelect={() => onChange(finish)}
          >
            <View style={{ backgroundColor }}>
              <LinearGradient
                colors={gradients.sheen}
                start={{ x: 0, y: 0 }}
                end={{ x: 0.7, y: 0.7 }}
                style={[styles.sheen, { opacity: FINISH_SHEEN[finish] }]}
              />
            </View>
          </ChoiceTile>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  sheen: { height: sizes.swatch },
});
