import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors } from "@/config/theme";
import { useStoredImage } from "@/hooks/useStoredImage";

import { Icon } from "./Icon";
import { Skeleton } from "./Skeleton";

type ForwardedProps = Pick<ImageProps, "contentFit" | "blurRadius" | "allowDownscaling" | "onDisplay">;

export interface StoredImageProps extends ForwardedProps {
  storageKey: string | null;
  /** A thumbnail to show until the picture itself has loaded. */
  previewKey?: string | null;
  /** Empty for a decorative picture. */
  alt: string;
  style?: StyleProp<ViewStyle>;
}

/** A picture from the server, with a placeholder while it loads or cannot be fetched. */
export function StoredImage({
  storageKey,
  previewKey = null,
  alt,
  style,
  ...imageProps
}: StoredImageProps): ReactNode {
  const { t } = useTranslation();
  const picture = useStoredImage(storageKey);
  const preview = useStoredImage(previewKey);
  const [uri, setUri] = useState<string | null>(null);
  // When the key changes, the last picture stays until the next has loaded, which prevents a flash.
  const nextUri = picture.uri ?? preview.uri ?? (picture.status === "loading" ? uri : null);
  if (nextUri !== uri) setUri(nextUri);

  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible={alt !== ""}
          accessibilityLabel={alt}
          cachePolicy="memory"
          loading="eager"
          style={styles.fill}
          {...imageProps}
        />
      )}
      {!uri && picture.status === "loading" && <Skeleton style={styles.fill} />}
      {!uri && picture.status === "unavailable" && (
        <View accessible role="img" aria-label={t("connection.pictureUnavailable")} style={styles.fill}>
          <Icon name="cloud-offline-outline" size="xl" color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: colors.surfaceVariant },
  fill: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center", borderRadius: 0 },
});
