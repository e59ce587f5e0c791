import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { spacing } from "@/config/theme";
import type { Consent } from "@/hooks/useConsent";

const STATEMENTS = [
  { key: "destination", icon: "cloud-upload-outline" },
  { key: "metadata", icon: "eye-off-outline" },
  { key: "deletion", icon: "trash-outline" },
] as const;

export function UploadConsentSheet({ consent }: { consent: Consent }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={consent.isSheetOpen}
      icon="shield-checkmark-outline"
      title={t("options.consent.title")}
      onClose={() => consent.answerRequest(false)}
    >
      {STATEMENTS.map(({ key, icon }) => (
        <View key={key} style={styles.statement}>
          <Icon name={icon} color="primary" />
          <AppText color="textSecondary" style={styles.text}>
            {t(`options.consent.${key}`)}
          </AppText>
        </View>
      ))}
      <View style={styles.actions}>
        <Button label={t("options.consent.accept")} onPress={() => consent.answerRequest(true)} />
        <Button label={t("common.notNow")} variant="plain" onPress={() => consent.answerRequest(false)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
  actions: { paddingTop: spacing.md },
});
