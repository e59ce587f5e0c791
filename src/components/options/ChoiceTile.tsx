import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableScale } from "@/components/ui/PressableScale";
import { SelectionRing } from "@/components/ui/SelectionRing";
import { borderWidths, colors, radii, spacing } from "@/config/theme";

interface ChoiceTileProps extends PropsWithChildren {
  label: string;
  hint?: string;
  isSelected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A radio button that shows `children`, a picture or a color, above its label. */
export function ChoiceTile({
  label,
  hint,
  isSelected,
  onSelect,
  style,
  children,
}: ChoiceTileProps): ReactNode {
  return (
    <PressableScale
      role="radio"
      aria-label={hint ? `${label}, ${hint}` : label}
      aria-checked={isSelected}
      style={style}
      hasSelectionHaptic
      onPress={onSelect}
    >
      <SelectionRing isSelected={isSelected}>
        <View style={styles.preview}>
          {children}
          <View style={styles.outline} />
        </View>
      </SelectionRing>
      <AppText variant="label" color={isSelected ? "primary" : "textPrimary"} isCentered style={styles.label}>
        {label}
      </AppText>
      {hint && (
        <AppText variant="footnote" color="textSecondary" isCentered>
          {hint}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.field, overflow: "hidden", backgroundColor: colors.surfaceVariant },
  // Keeps a white swatch visible on the page.
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.swatchOutline,
  },
  label: { paddingTop: spacing.xxs },
});
