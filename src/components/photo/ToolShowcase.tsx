import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BeforeAfterDrift } from "@/components/ui/BeforeAfterDrift";
import { PhotoTag } from "@/components/ui/PhotoTag";
import { SHOWCASES } from "@/config/showcases";
import { spacing } from "@/config/theme";
import type { Tool } from "@/types/api";

const MIN_HEIGHT = 132;
const MAX_HEIGHT = 440;

/** The tool's before and after. It takes the height that the rest of the screen leaves. */
export function ToolShowcase({ tool }: { tool: Tool }): ReactNode {
  const { t } = useTranslation();
  const { before, after, isIllustration } = SHOWCASES[tool];

  return (
    <View style={styles.container}>
      <BeforeAfterDrift
        before={
          <Image source={before} accessibilityLabel={t("common.before")} style={StyleSheet.absoluteFill} />
        }
        after={
          <Image source={after} accessibilityLabel={t("common.after")} style={StyleSheet.absoluteFill} />
        }
        style={StyleSheet.absoluteFill}
      />
      {isIllustration && <PhotoTag label={t("common.illustration")} style={styles.tag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT, maxHeight: MAX_HEIGHT },
  tag: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
