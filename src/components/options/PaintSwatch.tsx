import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { sizes } from "@/config/theme";
import { findPaintColorName } from "@/utils/designLabels";

import { ChoiceTile } from "./ChoiceTile";

interface PaintSwatchProps {
  colorHex: string;
  isSelected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PaintSwatch({ colorHex, ...tileProps }: PaintSwatchProps): ReactNode {
  return (
    <ChoiceTile label={findPaintColorName(colorHex) ?? colorHex} {...tileProps}>
      <View style={{ height: sizes.swatch, backgroundColor: colorHex }} />
    </ChoiceTile>
  );
}
