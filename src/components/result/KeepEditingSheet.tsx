import { Image } from "expo-image";
import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { PressableScale } from "@/components/ui/PressableScale";
import { Sheet } from "@/components/ui/Sheet";
import { SHOWCASES } from "@/config/showcases";
import { colors, radii, spacing } from "@/config/theme";
import { TOOLS } from "@/config/tools";
import { startDraft } from "@/stores/draftStore";
import type { Tool } from "@/types/api";
import { createDraftFromResult } from "@/utils/designDrafts";
import { getRouteAfterPhoto } from "@/utils/flowRoutes";
import { getKeys } from "@/utils/getKeys";

import type { DesignSheetProps } from "./designSheetProps";

export function KeepEditingSheet({ design, isOpen, onClose }: DesignSheetProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  function openTool(tool: Tool): void {
    onClose();
    startDraft(createDraftFromResult(design, tool));
    router.navigate(getRouteAfterPhoto(tool));
  }

  // During its exit animation, the sheet would take the first stroke in the mask editor.
  if (!isFocused) return null;

  return (
    <Sheet isOpen={isOpen} title={t("result.keepEditing")} onClose={onClose}>
      <AppText color="textSecondary">{t("result.keepEditingMessage")}</AppText>
      <Grid columnCount={3} gap={spacing.sm}>
        {getKeys(TOOLS).map((tool) => (
          <PressableScale key={tool} onPress={() => openTool(tool)} style={styles.tool}>
            <Image source={SHOWCASES[tool].after} accessibilityLabel="" style={styles.picture} />
            <AppText variant="captionStrong" isCentered>
              {t(`catalog.tools.${tool}.name`)}
            </AppText>
          </PressableScale>
        ))}
      </Grid>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tool: { gap: spacing.xs, paddingBottom: spacing.xs },
  picture: { aspectRatio: 4 / 3, borderRadius: radii.field, backgroundColor: colors.surfaceVariant },
});
