import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StoredImage } from "@/components/ui/StoredImage";
import { useDraftPhotoSource } from "@/hooks/useDraftPhotoSource";
import type { DraftPhoto } from "@/types/draft";

interface DraftPhotoImageProps {
  photo: DraftPhoto;
  contentFit: "cover" | "contain";
}

/** Fills its parent. */
export function DraftPhotoImage({ photo, contentFit }: DraftPhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const source = useDraftPhotoSource(photo);
  const label = t("photo.yourPhoto");
  // The mask editor zooms in, and a copy reduced to the view's size would be blurred there.
  const imageProps = { contentFit, allowDownscaling: false, style: styles.image };

  return "storageKey" in photo ? (
    <StoredImage storageKey={photo.storageKey} alt={label} {...imageProps} />
  ) : (
    <Image source={source} accessible accessibilityLabel={label} cachePolicy="memory" {...imageProps} />
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute", inset: 0, backgroundColor: "transparent" },
});
