import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { StoredImage } from "@/components/ui/StoredImage";
import { radii, sizes, spacing } from "@/config/theme";
import { useDeleteDesign } from "@/hooks/useDeleteDesign";
import { getErrorMessage } from "@/services/api/errorMessage";
import { getToolAndDate } from "@/utils/resultLabels";

import { DesignTitle } from "./DesignTitle";
import type { DesignSheetProps } from "./designSheetProps";

export function DeleteDesignSheet({
  design,
  isOpen,
  onClose,
  onDeleted,
}: DesignSheetProps & { onDeleted?: () => void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteDesign(() => {
    onClose();
    onDeleted?.();
  });

  function closeSheet(): void {
    if (deletion.isPending) return;
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t("result.deletion.title")}
      message={t("result.deletion.message")}
      confirmLabel={t("common.delete")}
      isDestructive
      isLoading={deletion.isPending}
      errorMessage={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.run(design.id)}
      onClose={closeSheet}
    >
      <View style={styles.design}>
        <StoredImage storageKey={design.thumbnailKey} alt="" style={styles.thumbnail} />
        <View style={styles.text}>
          <DesignTitle design={design} variant="bodyStrong" />
          <AppText variant="caption" color="textSecondary">
            {getToolAndDate(design)}
          </AppText>
        </View>
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  design: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
  thumbnail: { width: sizes.emblem, height: sizes.emblem, borderRadius: radii.field },
  text: { flex: 1 },
});
