import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChoiceStrip } from "@/components/options/ChoiceStrip";
import { StoredImage } from "@/components/ui/StoredImage";
import { useRecentPhotos } from "@/hooks/useRecentPhotos";

import { PhotoChoice, PhotoChoiceSection, type PhotoListProps } from "./PhotoChoice";

const RECENT_PHOTO_WIDTH = 96;

export function RecentPhotos({ onChoose }: PhotoListProps): ReactNode {
  const { t } = useTranslation();
  const photos = useRecentPhotos();
  if (photos.length === 0) return null;

  return (
    <PhotoChoiceSection title={t("photo.source.recentPhotos")}>
      <ChoiceStrip>
        {photos.map(({ id, storageKey, thumbnailKey, width, height }, index) => (
          <PhotoChoice
            key={id}
            label={t("photo.source.recentPhoto", { number: index + 1 })}
            style={styles.recentPhoto}
            onPress={() => onChoose({ kind: "stored", sourcePhotoId: id, storageKey, width, height })}
          >
            <StoredImage storageKey={thumbnailKey} alt="" style={StyleSheet.absoluteFill} />
          </PhotoChoice>
        ))}
      </ChoiceStrip>
    </PhotoChoiceSection>
  );
}

const styles = StyleSheet.create({
  recentPhoto: { width: RECENT_PHOTO_WIDTH },
});
