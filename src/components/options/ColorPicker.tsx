import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { PAINT_FAMILIES, type PaintFamily } from "@/config/paintColors";
import { spacing } from "@/config/theme";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { getKeys } from "@/utils/getKeys";
import { parseColorHex } from "@/utils/optionsSchema";

import { ChoiceStrip } from "./ChoiceStrip";
import { HexField } from "./HexField";
import { PaintSwatch } from "./PaintSwatch";
import type { PickerProps } from "./pickerProps";

type ColorGroup = PaintFamily | "recent";

export function ColorPicker({ value, onChange, errorMessage }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const recentColors = usePreferencesStore((preferences) => preferences.recentColors);
  const selectedHex = parseColorHex(value);

  function getGroupColors(group: ColorGroup): string[] {
    return group === "recent" ? recentColors : Object.values(PAINT_FAMILIES[group]);
  }

  const groups: ColorGroup[] = [
    ...(recentColors.length > 0 ? ["recent" as const] : []),
    ...getKeys(PAINT_FAMILIES),
  ];
  const [initialGroup] = useState(
    groups.find((group) => selectedHex && getGroupColors(group).includes(selectedHex)) ?? "greens",
  );
  const [activeGroup, setActiveGroup] = useState(initialGroup);
  // The grid never shrinks, so that choosing a short list of recent colors does not move the chips.
  const [minGridHeight, setMinGridHeight] = useState(0);

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t("options.colorFamily")}>
        <ChoiceStrip initialIndex={groups.indexOf(initialGroup)}>
          {groups.map((group) => (
            <Chip
              key={group}
              label={group === "recent" ? t("options.recentColors") : t(`catalog.paintFamilies.${group}`)}
              isSelected={group === activeGroup}
              onPress={() => setActiveGroup(group)}
            />
          ))}
        </ChoiceStrip>
      </View>
      <View
        role="radiogroup"
        aria-label={t("options.headings.colorHex")}
        style={{ minHeight: minGridHeight }}
        onLayout={({ nativeEvent }) => setMinGridHeight(nativeEvent.layout.height)}
      >
        <Grid columnCount={3} gap={spacing.xs}>
          {getGroupColors(activeGroup).map((colorHex) => (
            <PaintSwatch
              key={colorHex}
              colorHex={colorHex}
              isSelected={colorHex === selectedHex}
              onSelect={() => onChange(colorHex)}
            />
          ))}
        </Grid>
      </View>
      <HexField value={value} onChange={onChange} errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
