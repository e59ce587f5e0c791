import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/config/theme";
import { useSaveDesign } from "@/hooks/useSaveDesign";
import { useServices } from "@/hooks/useServices";
import type { DesignResponse } from "@/types/api";

export function SaveAndShare({
  design,
  onShare,
}: {
  design: DesignResponse;
  onShare: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { save, status } = useSaveDesign(design);
  const isSaved = status === "saved";

  return (
    <View style={styles.section}>
      <View style={styles.buttons}>
        <Button
          label={t(isSaved ? "result.saved" : "result.save")}
          icon={isSaved ? "checkmark" : "download-outline"}
          isLoading={status === "saving"}
          onPress={save}
          style={styles.save}
        />
        <Button
          label={t("result.share.action")}
          icon="share-outline"
          variant="tonal"
          onPress={onShare}
          style={styles.share}
        />
      </View>
      {status === "denied" && (
        <Notice
          tone="error"
          message={t("result.saveDenied")}
          action={{ label: t("common.openSettings"), onPress: () => void openSettings() }}
        />
      )}
      {status === "failed" && <Notice tone="error" message={t("result.saveFailed")} />}
      {status === "pictureMissing" && <Notice tone="error" message={t("result.pictureMissing")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  buttons: { flexDirection: "row", gap: spacing.sm },
  save: { flex: 1, paddingHorizontal: spacing.md },
  share: { minWidth: "33%", paddingHorizontal: spacing.md },
});
