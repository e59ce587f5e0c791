import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Grid } from "@/components/ui/Grid";
import { spacing } from "@/config/theme";
import { TOOLS } from "@/config/tools";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useTextScale } from "@/hooks/useTextScale";
import { getKeys } from "@/utils/getKeys";

import { ChoiceStrip } from "./ChoiceStrip";
import { ChoiceTile } from "./ChoiceTile";
import type { PickerProps } from "./pickerProps";

const STRIP_TILE_WIDTH = 104;
const MIN_COLUMN_WIDTH = 92;
const MAX_GRID_OPTION_COUNT = 2;

export function StylePicker({ tool, value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const { styleImages, optionNames } = TOOLS[tool];
  const designStyles = getKeys(styleImages);
  const [initialIndex] = useState(designStyles.findIndex((style) => style === value));
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 3);
  const stripTileWidth = STRIP_TILE_WIDTH * useTextScale();
  // With more options, a grid would push the later ones out of sight.
  const isGrid = optionNames.length <= MAX_GRID_OPTION_COUNT;

  const tiles = designStyles.map((style) => (
    <ChoiceTile
      key={style}
      label={t(`catalog.styles.${style}`)}
      isSelected={style === value}
      onSelect={() => onChange(style)}
      style={!isGrid && { width: stripTileWidth }}
    >
      <Image source={styleImages[style]} accessibilityLabel="" style={styles.thumbnail} />
    </ChoiceTile>
  ));

  return (
    <View role="radiogroup" aria-label={t("options.headings.style")}>
      {isGrid ? (
        <Grid columnCount={columnCount} gap={spacing.xs}>
          {tiles}
        </Grid>
      ) : (
        <ChoiceStrip initialIndex={initialIndex}>{tiles}</ChoiceStrip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 1 },
});
