import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/config/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { DesignCancellation } from "@/hooks/useCancelDesign";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { getErrorMessage } from "@/services/api/errorMessage";
import type { DesignResponse } from "@/types/api";
import { getOptionsSummary } from "@/utils/designLabels";
import { getGenerationTitle } from "@/utils/generationLabels";
import { dismissToTab } from "@/utils/navigation";

import { DesignProgressBar } from "./DesignProgressBar";
import { GenerationLayout } from "./GenerationLayout";
import { ScanningBand } from "./ScanningBand";

interface GenerationProgressProps {
  design: DesignResponse;
  hasReadFailed: boolean;
  cancellation: DesignCancellation;
}

export function GenerationProgress({
  design,
  hasReadFailed,
  cancellation,
}: GenerationProgressProps): ReactNode {
  const { t } = useTranslation();
  const isReconnecting = useConnectionStatus() !== "online" || hasReadFailed;
  const serverStage = design.status === "queued" ? "queued" : "running";
  const stageText = t(`generation.stages.${isReconnecting ? "reconnecting" : serverStage}`);
  useAnnouncement(stageText);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <GenerationLayout
      design={design}
      title={getGenerationTitle(design)}
      message={getOptionsSummary(design.options)}
      photoOverlay={<ScanningBand />}
      footer={
        <>
          {cancellation.error ? (
            <Notice tone="error" message={getErrorMessage(cancellation.error)} />
          ) : (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t("generation.keepBrowsingHint")}
            </AppText>
          )}
          <Button label={t("generation.keepBrowsing")} variant="outlined" onPress={() => dismissToTab("/")} />
          <Button
            label={t("common.cancel")}
            variant="plain"
            isCompact
            isLoading={cancellation.isCanceling}
            onPress={cancellation.cancel}
          />
        </>
      }
    >
      <View style={styles.progress}>
        <DesignProgressBar design={design} />
        <AppText variant="captionStrong" color="primary" isCentered>
          {stageText}
        </AppText>
      </View>
    </GenerationLayout>
  );
}

const styles = StyleSheet.create({
  progress: { width: "80%", gap: spacing.md },
});
