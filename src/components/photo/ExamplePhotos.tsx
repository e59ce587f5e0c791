import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Grid } from "@/components/ui/Grid";
import { EXAMPLE_IMAGES, EXAMPLE_SIZE, getExampleKeys } from "@/config/examples";
import { spacing } from "@/config/theme";
import type { Tool } from "@/types/api";

import { PhotoChoice, PhotoChoiceSection, type PhotoListProps } from "./PhotoChoice";

export function ExamplePhotos({ tool, onChoose }: PhotoListProps & { tool: Tool }): ReactNode {
  const { t } = useTranslation();
  const exampleKeys = getExampleKeys(tool);
  return (
    <PhotoChoiceSection title={t("photo.source.examples")}>
      <Grid columnCount={exampleKeys.length} gap={spacing.sm}>
        {exampleKeys.map((exampleKey, index) => (
          <PhotoChoice
            key={exampleKey}
            label={t("photo.source.example", { number: index + 1 })}
            onPress={() => onChoose({ kind: "example", exampleKey, ...EXAMPLE_SIZE })}
          >
            <Image
              source={EXAMPLE_IMAGES[exampleKey]}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          </PhotoChoice>
        ))}
      </Grid>
    </PhotoChoiceSection>
  );
}
