import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GenerationErrorNotice } from "@/components/options/GenerationErrorNotice";
import { Grid } from "@/components/ui/Grid";
import { spacing } from "@/config/theme";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useRegenerate } from "@/hooks/useRegenerate";
import type { DesignResponse } from "@/types/api";

import { ActionTile } from "./ActionTile";

interface RefineActionsProps {
  design: DesignResponse;
  onEditOptions: () => void;
  onKeepEditing: () => void;
}

export function RefineActions({ design, onEditOptions, onKeepEditing }: RefineActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useConnectionStatus() === "online";
  const { regenerate, isStarting, error } = useRegenerate(design.id, ({ id }) =>
    router.navigate(`/generating/${id}`),
  );

  return (
    <>
      <GenerationErrorNotice error={error} />
      <Grid columnCount={3} gap={spacing.sm}>
        <ActionTile
          label={t("result.regenerate")}
          icon="refresh-outline"
          isDisabled={!isOnline}
          isLoading={isStarting}
          onPress={regenerate}
        />
        <ActionTile label={t("result.editOptions")} icon="options-outline" onPress={onEditOptions} />
        <ActionTile label={t("result.keepEditing")} icon="layers-outline" onPress={onKeepEditing} />
      </Grid>
    </>
  );
}
