import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { colors, radii, spacing } from "@/config/theme";

import { VERSION_TILE_WIDTH } from "./VersionTile";

export function NewVersionTile({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableScale aria-label={t("result.versions.add")} onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>
        <Icon name="add" size="xl" color="primary" />
      </View>
      <AppText variant="label" isCentered>
        {t("result.versions.add")}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { width: VERSION_TILE_WIDTH, gap: spacing.xxs },
  picture: {
    width: VERSION_TILE_WIDTH - 2 * spacing.xs,
    aspectRatio: 4 / 3,
    margin: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
  },
});
