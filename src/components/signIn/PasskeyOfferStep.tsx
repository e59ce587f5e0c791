import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BenefitList } from "@/components/account/BenefitList";
import { FormHeading } from "@/components/account/FormHeading";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/config/theme";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";
import { useAddPasskey } from "@/hooks/usePasskeys";
import { getPasskeyErrorMessage } from "@/services/passkeys/passkeyCeremonies";

export function PasskeyOfferStep({ onDone }: { onDone: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const addition = useAddPasskey(onDone);
  const skip = useExclusiveMutation(onDone);

  return (
    <>
      <FormHeading title={t("passkeys.offer.title")}>{t("passkeys.offer.message")}</FormHeading>
      <BenefitList benefits={t("passkeys.offer.benefits", { returnObjects: true })} />
      {addition.error && <Notice tone="error" message={getPasskeyErrorMessage(addition.error, "add")} />}
      <View style={styles.buttons}>
        <Button
          label={t("passkeys.add")}
          icon="finger-print"
          isLoading={addition.isPending}
          isDisabled={skip.isPending}
          onPress={addition.run}
        />
        <Button
          label={t("common.notNow")}
          variant="plain"
          isLoading={skip.isPending}
          isDisabled={addition.isPending}
          onPress={skip.run}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, paddingTop: spacing.sm },
});
