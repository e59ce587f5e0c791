import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { spacing } from "@/config/theme";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import type { Consent } from "@/hooks/useConsent";
import type { EarlyUpload } from "@/hooks/useEarlyUpload";
import { getErrorMessage } from "@/services/api/errorMessage";
import type { DraftPhoto } from "@/types/draft";

import { GenerationErrorNotice } from "./GenerationErrorNotice";

interface GenerateNoticeProps {
  photo: DraftPhoto;
  consent: Consent;
  upload: EarlyUpload;
  error: Error | null;
  isStarting: boolean;
}

/** Shows the highest-priority condition that blocks or delays Generate, if any. */
export function GenerateNotice({
  photo,
  consent,
  upload,
  error,
  isStarting,
}: GenerateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const connectionStatus = useConnectionStatus();

  if (connectionStatus !== "online") return <ConnectionBanner />;

  if (consent.isDeclined) {
    const action = { label: t("options.consent.review"), onPress: () => void consent.requestConsent(photo) };
    return <Notice icon="lock-closed-outline" message={t("options.consent.declined")} action={action} />;
  }

  if (upload.progress !== undefined) {
    return (
      <View style={styles.upload}>
        <AppText variant="caption" color="textSecondary">
          {t("options.uploading")}
        </AppText>
        <View style={styles.progressBar}>
          <ProgressBar progress={upload.progress} label={t("options.uploading")} />
        </View>
      </View>
    );
  }

  if (upload.error && !error && !isStarting) {
    const action = { label: t("common.retry"), onPress: upload.retry };
    return (
      <Notice
        tone="error"
        title={t("options.uploadFailed")}
        message={getErrorMessage(upload.error)}
        action={action}
      />
    );
  }

  return <GenerationErrorNotice error={error} />;
}

const styles = StyleSheet.create({
  upload: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progressBar: { flex: 1 },
});
