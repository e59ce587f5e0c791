import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { spacing } from "@/config/theme";
import { useActiveSheet } from "@/hooks/useActiveSheet";
import { useRepaint } from "@/hooks/useRepaint";
import { useVersions } from "@/hooks/useVersions";
import { startDraft } from "@/stores/draftStore";
import type { DesignResponse } from "@/types/api";
import { createDraftFromInputs } from "@/utils/designDrafts";
import { getDesignHeading, getDesignSubheading } from "@/utils/resultLabels";

import { BaselinePicker } from "./BaselinePicker";
import { PaintDetails } from "./PaintDetails";
import { RefineActions } from "./RefineActions";
import { ResultNotice } from "./ResultNotice";
import { ResultPicture } from "./ResultPicture";
import { type ResultSheetName, ResultSheets } from "./ResultSheets";
import { SaveAndShare } from "./SaveAndShare";
import { VersionStrip } from "./VersionStrip";

function showVersion({ id }: DesignResponse): void {
  router.setParams({ id });
}

export function ResultView({
  design,
  onDeleted,
}: {
  design: DesignResponse;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const versions = useVersions(design);
  const repaint = useRepaint(design, versions, showVersion);
  const sheets = useActiveSheet<ResultSheetName>();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const beforeKey = isOriginalShown ? design.originalPhotoKey : design.sourcePhotoKey;

  function editOptions(): void {
    startDraft(createDraftFromInputs(design));
    router.navigate("/create/options");
  }

  return (
    <Screen>
      <ScreenHeader
        title={getDesignHeading(design)}
        subtitle={getDesignSubheading(design)}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t("result.more")}
            onPress={() => sheets.openSheet("menu")}
          />
        }
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        <ResultNotice design={design} />
        <ResultPicture design={design} beforeKey={beforeKey} isBusy={repaint.pendingColorHex !== null} />
        <BaselinePicker design={design} isOriginalShown={isOriginalShown} onChange={setIsOriginalShown} />
        <SaveAndShare key={design.id} design={design} onShare={() => sheets.openSheet("share")} />
        <PaintDetails design={design} repaint={repaint} />
        {design.options.replacementText && (
          <Notice
            icon="swap-horizontal-outline"
            title={t("result.replacementHeading")}
            message={design.options.replacementText}
          />
        )}
        <RefineActions
          design={design}
          onEditOptions={editOptions}
          onKeepEditing={() => sheets.openSheet("keepEditing")}
        />
        <VersionStrip
          design={design}
          versions={versions}
          onSelect={showVersion}
          onEditOptions={editOptions}
        />
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t("common.disclaimer")}
        </AppText>
      </ScrollView>
      <ResultSheets design={design} beforeKey={beforeKey} onDeleted={onDeleted} {...sheets} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
