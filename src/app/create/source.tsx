import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { ExamplePhotos } from "@/components/photo/ExamplePhotos";
import { PhotoProblemNotice } from "@/components/photo/PhotoProblemNotice";
import { RecentPhotos } from "@/components/photo/RecentPhotos";
import { ToolShowcase } from "@/components/photo/ToolShowcase";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { spacing } from "@/config/theme";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { usePhotoSource } from "@/hooks/usePhotoSource";
import { useDraftStore } from "@/stores/draftStore";

export default function PhotoSourceScreen(): ReactNode {
  const { t } = useTranslation();
  const tool = useDraftStore((draft) => draft.tool);
  const { isPreparing, problem, openLibrary, openCamera, choosePhoto } = usePhotoSource();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen>
      <ScreenHeader title={t(`catalog.tools.${tool}.name`)} />
      <ScrollView contentContainerStyle={styles.content}>
        <ToolShowcase tool={tool} />
        <View style={styles.introduction}>
          <AppText variant="title" role="heading">
            {t(`photo.source.tools.${tool}.heading`)}
          </AppText>
          <View style={styles.tip}>
            <Icon name="sunny-outline" color="primary" />
            <AppText variant="caption" color="textSecondary" style={styles.tipText}>
              {t(`photo.source.tools.${tool}.tip`)}
            </AppText>
          </View>
        </View>
        <RecentPhotos onChoose={choosePhoto} />
        <ExamplePhotos tool={tool} onChoose={choosePhoto} />
      </ScrollView>
      <ScreenFooter>
        {problem && <PhotoProblemNotice problem={problem} />}
        <View style={[styles.buttons, isShortScreen && styles.buttonRow]}>
          <Button
            label={t(isPreparing ? "photo.source.preparing" : "photo.source.library")}
            icon="images-outline"
            isLoading={isPreparing}
            onPress={openLibrary}
            style={isShortScreen && styles.rowButton}
          />
          <Button
            label={t("photo.source.camera")}
            icon="camera-outline"
            variant="outlined"
            isDisabled={isPreparing}
            onPress={openCamera}
            style={isShortScreen && styles.rowButton}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  introduction: { gap: spacing.sm },
  tip: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  tipText: { flex: 1 },
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: "row" },
  rowButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
