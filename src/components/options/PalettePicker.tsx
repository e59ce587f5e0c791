import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Grid } from "@/components/ui/Grid";
import { PALETTE_COLORS } from "@/config/options";
import { sizes, spacing } from "@/config/theme";
import { useColumnCount } from "@/hooks/useColumnCount";
import { getKeys } from "@/utils/getKeys";

import { ChoiceTile } from "./ChoiceTile";
import type { PickerProps } from "./pickerProps";

const MIN_COLUMN_WIDTH = 83;

export function PalettePicker({ value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 4);

  return (
    <View role="radiogroup" aria-label={t("options.headings.palette")}>
      <Grid columnCount={columnCount} gap={spacing.xs}>
        {getKeys(PALETTE_COLORS).map((palette) => (
          <ChoiceTile
            key={palette}
            label={t(`catalog.palettes.${palette}`)}
            isSelected={palette === value}
            onSelect={() => onChange(palette)}
          >
            <View style={styles.bar}>
              {PALETTE_COLORS[palette].map((color) => (
                <View key={color} style={[styles.segment, { backgroundColor: color }]} />
              ))}
            </View>
          </ChoiceTile>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.swatch, flexDirection: "row" },
  segment: { flex: 1 },
});
