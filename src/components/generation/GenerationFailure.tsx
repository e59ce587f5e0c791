import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GenerationErrorNotice } from "@/components/options/GenerationErrorNotice";
import { Button } from "@/components/ui/Button";
import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { Emblem } from "@/components/ui/Emblem";
import { colors } from "@/config/theme";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useRegenerate } from "@/hooks/useRegenerate";
import type { DesignResponse, DesignErrorCode } from "@/types/api";
import type { IconName } from "@/types/icon";
import { navigateBack } from "@/utils/navigation";

import { GenerationLayout } from "./GenerationLayout";

const FAILURE_ICONS: Record<DesignErrorCode | "canceled", IconName> = {
  model_error: "alert-circle-outline",
  timeout: "hourglass-outline",
  content_refused: "hand-left-outline",
  storage_error: "cloud-offline-outline",
  canceled: "close",
};

/** Says why a failed or canceled design has no result. */
export function GenerationFailure({ design }: { design: DesignResponse }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useConnectionStatus() === "online";
  const { regenerate, isStarting, error } = useRegenerate(design.id, ({ id }) => router.setParams({ id }));
  const cause = design.errorCode ?? "canceled";
  // The same photo and text would most likely be refused again, so Back becomes the main action.
  const isRefused = cause === "content_refused";

  return (
    <GenerationLayout
      design={design}
      title={t(`generation.failures.${cause}.title`)}
      message={t(`generation.failures.${cause}.message`)}
      photoOverlay={
        <View style={styles.overlay}>
          <Emblem icon={FAILURE_ICONS[cause]} isError />
        </View>
      }
      footer={
        <>
          {isOnline ? <GenerationErrorNotice error={error} /> : <ConnectionBanner />}
          {isRefused && <Button label={t("common.back")} onPress={navigateBack} />}
          <Button
            label={t("common.retry")}
            icon="refresh"
            variant={isRefused ? "plain" : "filled"}
            isCompact={isRefused}
            isDisabled={!isOnline}
            isLoading={isStarting}
            onPress={regenerate}
          />
          {!isRefused && <Button label={t("common.back")} variant="plain" isCompact onPress={navigateBack} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
});
