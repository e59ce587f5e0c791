import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Sheet } from "@/components/ui/Sheet";
import { spacing } from "@/config/theme";
import { TOOLS } from "@/config/tools";
import { startDraft } from "@/stores/draftStore";
import type { Tool } from "@/types/api";
import { createDraftFromResult } from "@/utils/designDrafts";
import { getRouteAfterPhoto } from "@/utils/flowRoutes";
import { getKeys } from "@/utils/getKeys";

import { ActionTile } from "./ActionTile";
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
          <ActionTile
            key={tool}
            label={t(`catalog.tools.${tool}.name`)}
            icon={TOOLS[tool].icon}
            onPress={() => openTool(tool)}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
