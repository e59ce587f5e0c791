import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { iconSizes, sizes, spacing } from "@/config/theme";
import mark from "@assets/brand/mark.png";

import { ProBadge } from "./ProBadge";

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Image source={mark} style={styles.mark} accessibilityLabel="" />
      <AppText variant="heading" style={styles.name}>
        {t("common.appName")}
      </AppText>
      <ProBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
  mark: { width: iconSizes.xl, height: iconSizes.xl },
  name: { flex: 1 },
});
