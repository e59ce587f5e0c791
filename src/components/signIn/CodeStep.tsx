import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormHeading } from "@/components/account/FormHeading";
import { RequestErrorNotice } from "@/components/account/RequestErrorNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/config/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCodeEntry } from "@/hooks/useCodeEntry";
import { useCountdown } from "@/hooks/useCountdown";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";

import { CodeField } from "./CodeField";

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  email: string;
  sentAt: number;
  onResend: () => Promise<void>;
  onEditEmail: () => void;
  onSignedIn: () => Promise<void>;
}

export function CodeStep({ email, sentAt, onResend, onEditEmail, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const entry = useCodeEntry(email, onSignedIn);
  const resend = useExclusiveMutation(onResend);
  const seconds = useCountdown(sentAt + RESEND_DELAY_MS);
  const isResendDelayed = seconds > 0 && !entry.isLocked;
  useAnnouncement(entry.fieldError);

  return (
    <>
      <FormHeading title={t("signIn.code.title")}>
        {t("signIn.code.message")} <AppText variant="bodyStrong">{email}</AppText>
      </FormHeading>
      <View style={styles.group}>
        <CodeField
          code={entry.code}
          isInvalid={entry.fieldError !== undefined}
          isDisabled={entry.isLocked}
          onChangeText={entry.changeText}
        />
        <AppText variant="caption" color={entry.fieldError ? "error" : "textSecondary"}>
          {entry.fieldError ?? t(entry.isVerifying ? "signIn.code.verifying" : "signIn.code.hint")}
        </AppText>
      </View>
      <RequestErrorNotice error={entry.requestError} onRetry={entry.retry} />
      <RequestErrorNotice error={resend.error} onRetry={resend.run} />
      <View style={styles.group}>
        <Button
          label={isResendDelayed ? t("signIn.code.resendIn", { seconds }) : t("signIn.code.resend")}
          variant={entry.isLocked ? "filled" : "tonal"}
          isDisabled={isResendDelayed || entry.isVerifying}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
        <Button
          label={t("signIn.code.editEmail")}
          variant="plain"
          isCompact
          isDisabled={entry.isVerifying}
          onPress={onEditEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
