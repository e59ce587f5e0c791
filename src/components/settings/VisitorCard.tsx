import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";

import { PictureCard } from "./PictureCard";

export function VisitorCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <PictureCard>
      <View>
        <AppText variant="heading">{t("settings.visitor.title")}</AppText>
        <AppText color="textSecondary">{t("settings.visitor.message")}</AppText>
      </View>
      <Button label={t("common.signIn")} onPress={() => router.navigate("/sign-in")} />
    </PictureCard>
  );
}
