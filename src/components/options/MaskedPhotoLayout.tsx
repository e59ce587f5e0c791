import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MaskedPhoto } from "@/components/mask/MaskedPhoto";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { colors, radii, spacing } from "@/config/theme";
import { useDraftStore } from "@/stores/draftStore";
import type { Tool } from "@/types/api";
import type { DraftPhoto } from "@/types/draft";
import { parseColorHex } from "@/utils/optionsSchema";

const MAX_PHOTO_HEIGHT_FRACTION = 0.38;

/** Scrolls `children` below the whole photo, so that no part of the marked area is cropped. */
export function MaskedPhotoLayout({
  tool,
  photo,
  children,
}: PropsWithChildren<{ tool: Tool; photo: DraftPhoto }>): ReactNode {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const colorHex = useDraftStore((draft) => parseColorHex(draft.options.colorHex));

  const fullWidthHeight = ((window.width - 2 * spacing.gutter) * photo.height) / photo.width;
  const height = Math.min(fullWidthHeight, window.height * MAX_PHOTO_HEIGHT_FRACTION);

  return (
    <>
      <ScreenHeader title={t(`catalog.tools.${tool}.name`)} />
      <FormScrollView keyboardDismissMode="on-drag">
        <View style={styles.photoRow}>
          <View style={[styles.photo, { height, aspectRatio: photo.width / photo.height }]}>
            <MaskedPhoto tintColor={colorHex} />
          </View>
          <Button
            label={t("options.editArea")}
            icon="brush-outline"
            variant="onPhoto"
            isCompact
            onPress={() => router.navigate("/create/mask")}
            style={styles.editButton}
          />
        </View>
        {children}
      </FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  photoRow: {
    alignItems: "center",
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
    overflow: "hidden",
  },
  photo: { overflow: "hidden" },
  editButton: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
