import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { ChoiceStrip } from "@/components/options/ChoiceStrip";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { colors, radii, shadows, spacing } from "@/config/theme";
import { useCompositionCapture } from "@/hooks/useCompositionCapture";
import { useSharePicture } from "@/hooks/useSharePicture";
import { useVersions } from "@/hooks/useVersions";
import type { DesignResponse } from "@/types/api";
import {
  composeComparison,
  getVersionLetter,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  toggleComparedId,
} from "@/utils/composition";

import { CompositionView } from "./CompositionView";
import { OffscreenComposition } from "./OffscreenComposition";
import { ShareErrorNotice } from "./ShareErrorNotice";
import { VersionTile } from "./VersionTile";

/** Puts two to four designs of the photo of `design` into one lettered picture to share. */
export function CompareView({ design }: { design: DesignResponse }): ReactNode {
  const { t } = useTranslation();
  const previewWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const versions = useVersions(design);
  const { capture, request } = useCompositionCapture();
  const { share, status } = useSharePicture();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  const defaultIds = [...new Set([design, ...versions].map(({ id }) => id))].slice(0, MAX_COMPARED_COUNT);
  const selected = (chosenIds ?? defaultIds).flatMap((chosenId) =>
    versions.filter(({ id }) => id === chosenId),
  );
  const selectedIds = selected.map(({ id }) => id);
  const composition = composeComparison(design, selected);
  const hasTooFew = selected.length < MIN_COMPARED_COUNT;
  const isFull = selected.length === MAX_COMPARED_COUNT && versions.length > MAX_COMPARED_COUNT;

  return (
    <Screen>
      <ScreenHeader
        title={t("result.versions.compare")}
        subtitle={t(isFull ? "result.versions.limitReached" : "result.versions.hint")}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.choices}>
          <ChoiceStrip>
            {versions.map((version) => (
              <VersionTile
                key={version.id}
                design={version}
                role="checkbox"
                isSelected={selectedIds.includes(version.id)}
                letter={getVersionLetter(selectedIds.indexOf(version.id))}
                onPress={() => setChosenIds(toggleComparedId(selectedIds, version.id))}
              />
            ))}
          </ChoiceStrip>
        </View>
        <View style={styles.previewArea}>
          {selected.length > 0 && (
            <View accessible role="img" aria-label={t("result.versions.preview")} style={styles.preview}>
              <CompositionView composition={composition} width={previewWidth} />
            </View>
          )}
        </View>
      </ScrollView>
      <ScreenFooter hasDivider>
        {hasTooFew && <Notice message={t("result.versions.tooFew")} />}
        <ShareErrorNotice status={status} />
        <Button
          label={t("result.versions.share")}
          icon="share-outline"
          isDisabled={hasTooFew}
          isLoading={status === "sharing"}
          onPress={() => void share(() => capture(composition))}
        />
      </ScreenFooter>
      {request && <OffscreenComposition {...request} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  choices: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  previewArea: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.gutter,
    backgroundColor: colors.primaryContainer,
  },
  preview: { overflow: "hidden", borderRadius: radii.card, boxShadow: shadows.raised },
});
