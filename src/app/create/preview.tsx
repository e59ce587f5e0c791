import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhotoCard } from "@/components/photo/PhotoCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { spacing } from "@/config/theme";
import { TOOLS } from "@/config/tools";
import { useRequiredDraftPhoto } from "@/hooks/useRequiredDraftPhoto";
import { useDraftStore } from "@/stores/draftStore";
import { getRouteAfterPhoto } from "@/utils/flowRoutes";

export default function PhotoPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const tool = useDraftStore((draft) => draft.tool);
  const photo = useRequiredDraftPhoto();
  if (!photo) return null;

  return (
    <Screen>
      <ScreenHeader title={t("photo.preview.title")} />
      <PhotoCard photo={photo} />
      <ScreenFooter>
        <AppText variant="caption" color="textSecondary" isCentered style={styles.nextStep}>
          {t(TOOLS[tool].requiresMask ? "photo.preview.nextMask" : "photo.preview.nextOptions")}
        </AppText>
        <Button label={t("common.continue")} onPress={() => router.navigate(getRouteAfterPhoto(tool))} />
        <Button
          label={t("photo.preview.replace")}
          icon="images-outline"
          variant="tonal"
          onPress={() => router.dismissTo("/create/source")}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nextStep: { paddingBottom: spacing.xs },
});
