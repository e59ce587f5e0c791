import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";
import { spacing } from "@/config/theme";
import { useExternalLinks } from "@/hooks/useExternalLinks";

export function AboutGroup(): ReactNode {
  const { t } = useTranslation();
  const { openTerms, openPrivacy } = useExternalLinks();

  return (
    <>
      <RowGroup title={t("settings.groups.about")}>
        <View style={styles.about}>
          <AppText>{t("settings.about")}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t("settings.disclaimer")}
          </AppText>
        </View>
        <ActionRow
          icon="document-text-outline"
          label={t("settings.terms")}
          trailingIcon="open-outline"
          onPress={openTerms}
        />
        <ActionRow
          icon="shield-checkmark-outline"
          label={t("settings.privacy")}
          trailingIcon="open-outline"
          onPress={openPrivacy}
        />
      </RowGroup>
      <AppText variant="footnote" color="textSecondary" isCentered>
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  about: { gap: spacing.sm, paddingVertical: spacing.lg },
});
