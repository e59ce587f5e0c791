import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Action } from "@/components/ui/Button";
import { Grid } from "@/components/ui/Grid";
import { PressableScale } from "@/components/ui/PressableScale";
import { StoredImage } from "@/components/ui/StoredImage";
import { EXAMPLE_IMAGES, EXAMPLE_SIZE, getExampleKeys } from "@/config/examples";
import { colors, radii, spacing } from "@/config/theme";
import { useRecentPhotos } from "@/hooks/useRecentPhotos";
import type { Tool } from "@/types/api";
import type { DraftPhoto } from "@/types/draft";

const RECENT_PHOTO_WIDTH = 96;

interface ThumbnailProps extends PropsWithChildren<Action> {
  style?: StyleProp<ViewStyle>;
}

function Thumbnail({ label, onPress, style, children }: ThumbnailProps): ReactNode {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={[styles.thumbnail, style]}>
      {children}
    </PressableScale>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="button" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface ChoiceProps {
  onChoose: (photo: DraftPhoto) => void;
}

export function ExamplePhotos({ tool, onChoose }: ChoiceProps & { tool: Tool }): ReactNode {
  const { t } = useTranslation();
  const exampleKeys = getExampleKeys(tool);
  return (
    <Section title={t("photo.source.examples")}>
      <Grid columnCount={exampleKeys.length} gap={spacing.sm}>
        {exampleKeys.map((exampleKey, index) => (
          <Thumbnail
            key={exampleKey}
            label={t("photo.source.example", { number: index + 1 })}
            onPress={() => onChoose({ kind: "example", exampleKey, ...EXAMPLE_SIZE })}
          >
            <Image
              source={EXAMPLE_IMAGES[exampleKey]}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          </Thumbnail>
        ))}
      </Grid>
    </Section>
  );
}

export function RecentPhotos({ onChoose }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const photos = useRecentPhotos();
  if (photos.length === 0) return null;

  return (
    <Section title={t("photo.source.recentPhotos")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {photos.map(({ id, storageKey, thumbnailKey, width, height }, index) => (
          <Thumbnail
            key={id}
            label={t("photo.source.recentPhoto", { number: index + 1 })}
            style={styles.recentPhoto}
            onPress={() => onChoose({ kind: "stored", sourcePhotoId: id, storageKey, width, height })}
          >
            <StoredImage storageKey={thumbnailKey} alt="" style={StyleSheet.absoluteFill} />
          </Thumbnail>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  thumbnail: {
    aspectRatio: 4 / 3,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
    overflow: "hidden",
  },
  recentPhoto: { width: RECENT_PHOTO_WIDTH },
  row: { marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
