import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableScale } from "@/components/ui/PressableScale";
import { Sheet } from "@/components/ui/Sheet";
import { StoredImage } from "@/components/ui/StoredImage";
import { colors, radii, spacing } from "@/config/theme";
import { useCompositionCapture } from "@/hooks/useCompositionCapture";
import { useServices } from "@/hooks/useServices";
import { useSharePicture } from "@/hooks/useSharePicture";
import { readResultPicture } from "@/services/files/storedFiles";
import { composeBeforeAfter } from "@/utils/composition";

import { OffscreenComposition } from "./OffscreenComposition";
import { ShareErrorNotice } from "./ShareErrorNotice";
import type { DesignSheetProps } from "./designSheetProps";

/** Stays open under the system's share sheet, which iOS would drop while a modal is closing. */
export function ShareDesignSheet({
  design,
  beforeKey,
  isOpen,
  onClose,
}: DesignSheetProps & { beforeKey: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { capture, request } = useCompositionCapture();
  const { share, status } = useSharePicture(onClose);
  const isSharing = status === "sharing";
  const formats = [
    {
      label: t("result.share.design"),
      previewKeys: [design.thumbnailKey],
      getPicture: () => readResultPicture(services, design),
    },
    {
      label: t("result.share.beforeAndAfter"),
      previewKeys: [beforeKey, design.thumbnailKey],
      getPicture: () => capture(composeBeforeAfter(design, beforeKey)),
    },
  ];

  return (
    <>
      <Sheet isOpen={isOpen} title={t("result.share.title")} onClose={onClose}>
        <View style={styles.formats}>
          {formats.map(({ label, previewKeys, getPicture }) => (
            <PressableScale
              key={label}
              aria-label={label}
              disabled={isSharing}
              onPress={() => void share(getPicture)}
              style={styles.format}
            >
              <View style={styles.preview}>
                {previewKeys.map((storageKey) => (
                  <StoredImage key={storageKey} storageKey={storageKey} alt="" style={styles.panel} />
                ))}
              </View>
              <AppText variant="bodyStrong" isCentered>
                {label}
              </AppText>
            </PressableScale>
          ))}
          {isSharing && (
            <ActivityIndicator
              color={colors.primary}
              accessibilityLabel={t("common.loading")}
              style={styles.spinner}
            />
          )}
        </View>
        <ShareErrorNotice status={status} />
      </Sheet>
      {request && <OffscreenComposition {...request} />}
    </>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.xs },
  format: { flex: 1, gap: spacing.sm },
  preview: {
    flexDirection: "row",
    gap: spacing.xxs,
    aspectRatio: 1,
    borderRadius: radii.tile,
    overflow: "hidden",
  },
  panel: { flex: 1 },
  spinner: { position: "absolute", inset: 0, backgroundColor: colors.translucentBackground },
});
