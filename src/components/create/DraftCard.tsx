import { Image } from "expo-image";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useDraftPhotoSource } from "@/hooks/useDraftPhotoSource";
import { useDraftStore } from "@/stores/draftStore";
import { getRouteAfterPhoto } from "@/utils/flowRoutes";

import { ResumeCard } from "./ResumeCard";

/** Leads back to a draft with a photo or mask that no design has used yet, also after a restart. */
export function DraftCard(): ReactNode {
  const { t } = useTranslation();
  const { tool, photo, mask, isSubmitted } = useDraftStore();
  const hasLocalFile = photo?.kind === "file" || mask?.kind === "file";
  const source = useDraftPhotoSource(photo);
  if (!hasLocalFile || isSubmitted) return null;

  return (
    <ResumeCard
      label={t("create.draft.title", { tool: t(`catalog.tools.${tool}.name`) })}
      picture={
        <Image source={source} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      }
      onPress={() => router.navigate(mask ? "/create/options" : getRouteAfterPhoto(tool))}
    >
      <AppText variant="caption" color="textSecondary">
        {t("create.draft.message")}
      </AppText>
    </ResumeCard>
  );
}
