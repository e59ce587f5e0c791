import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { borderWidths, colors, radii, sizes, spacing } from "@/config/theme";
import type { IconName } from "@/types/icon";
import type { EditorMode } from "@/types/mask";
import { getKeys } from "@/utils/getKeys";

const MODE_ICONS: Record<EditorMode, IconName> = {
  select: "color-wand-outline",
  brush: "brush-outline",
  eraser: "backspace-outline",
};

interface ModePickerProps {
  selectedMode: EditorMode;
  onChange: (mode: EditorMode) => void;
}

export function ModePicker({ selectedMode, onChange }: ModePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("mask.modes.label")} style={styles.track}>
      {getKeys(MODE_ICONS).map((mode) => {
        const isSelected = mode === selectedMode;
        const contentColor = isSelected ? "primary" : "textSecondary";
        return (
          <PressableScale
            key={mode}
            role="radio"
            aria-label={t(`mask.modes.${mode}`)}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            hasSelectionHaptic
            onPress={() => onChange(mode)}
          >
            <Icon name={MODE_ICONS[mode]} size="sm" color={contentColor} />
            <AppText variant="captionStrong" color={contentColor}>
              {t(`mask.modes.${mode}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
  },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 ${borderWidths.thin}px ${colors.primary}`,
  },
});
