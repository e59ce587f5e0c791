import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormHeading } from "@/components/account/FormHeading";
import { LinkRow } from "@/components/account/LinkRow";
import { RequestErrorNotice } from "@/components/account/RequestErrorNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { TextField } from "@/components/ui/TextField";
import { spacing } from "@/config/theme";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";
import { useExternalLinks } from "@/hooks/useExternalLinks";
import { emailFormSchema } from "@/utils/signInInput";

import { PasskeySignInButton } from "./PasskeySignInButton";

interface EmailStepProps {
  initialEmail: string;
  onSendCode: (email: string) => Promise<void>;
  onPasskeySignIn: () => Promise<void>;
}

export function EmailStep({ initialEmail, onSendCode, onPasskeySignIn }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { openTerms, openPrivacy } = useExternalLinks();
  const form = useForm({ resolver: yupResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control: form.control, name: "email" });
  const codeRequest = useExclusiveMutation(onSendCode);
  const submitForm = form.handleSubmit(({ email }) => codeRequest.run(email));

  return (
    <>
      <FormHeading title={t("signIn.email.title")}>{t("signIn.email.message")}</FormHeading>
      <TextField
        label={t("signIn.email.label")}
        placeholder={t("signIn.email.placeholder")}
        leading={<Icon name="mail-outline" color="textSecondary" />}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <RequestErrorNotice error={codeRequest.error} onRetry={submitForm} />
      <View style={styles.buttons}>
        <Button label={t("signIn.email.submit")} isLoading={codeRequest.isPending} onPress={submitForm} />
        <PasskeySignInButton onSignedIn={onPasskeySignIn} />
      </View>
      <View>
        <AppText variant="footnote" color="textSecondary" isCentered style={styles.agreement}>
          {t("signIn.agreement")}
        </AppText>
        <LinkRow
          links={[
            { label: t("settings.terms"), onPress: openTerms },
            { label: t("settings.privacy"), onPress: openPrivacy },
          ]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  // The links' touch targets are taller than their text.
  agreement: { marginBottom: -spacing.sm },
});
