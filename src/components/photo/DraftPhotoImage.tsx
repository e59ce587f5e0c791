import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDraftPhotoSource } from "@/hooks/useDraftPhotoSource";
import type { DraftPhoto } from "@/types/draft";

interface DraftPhotoImageProps {
  photo: DraftPhoto;
  contentFit: "cover" | "contain";
}

/** Fills its parent. */
export function DraftPhotoImage({ photo, contentFit }: DraftPhotoImageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Image
      source={useDraftPhotoSource(photo)}
      accessible
      accessibilityLabel={t("photo.yourPhoto")}
      contentFit={contentFit}
      cachePolicy="memory"
      // The mask editor zooms in, and a copy reduced to the view's size would be blurred there.
      allowDownscaling={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
