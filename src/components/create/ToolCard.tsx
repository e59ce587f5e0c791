import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { SHOWCASES } from "@/config/showcases";
import { borderWidths, colors, radii, shadows, spacing } from "@/config/theme";
import { TOOLS } from "@/config/tools";
import type { Tool } from "@/types/api";

export function ToolCard({ tool, onPress }: { tool: Tool; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { before, after } = SHOWCASES[tool];
  const name = t(`catalog.tools.${tool}.name`);
  const caption = t(`catalog.tools.${tool}.caption`);

  return (
    <PressableScale aria-label={`${name} – ${caption}`} onPress={onPress} style={styles.card}>
      <View>
        <Image source={after} style={styles.after} accessibilityLabel="" />
        <Image source={before} style={styles.before} accessibilityLabel="" />
      </View>
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <Icon name={TOOLS[tool].icon} size="sm" color="primary" />
          <AppText variant="button">{name}</AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  after: { aspectRatio: 4 / 3, borderRadius: radii.tile, backgroundColor: colors.surfaceVariant },
  before: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    width: "32%",
    aspectRatio: 4 / 3,
    borderRadius: radii.inset,
    borderWidth: borderWidths.thick,
    borderColor: colors.onPhoto,
  },
  text: { padding: spacing.sm },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs + spacing.xxs },
});
