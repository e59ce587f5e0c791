import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";
import { useServices } from "@/hooks/useServices";
import { getPasskeyErrorMessage, signInWithPasskey } from "@/services/passkeys/passkeyCeremonies";

export function PasskeySignInButton({ onSignedIn }: { onSignedIn: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const signIn = useExclusiveMutation(async () => {
    if (await signInWithPasskey(services)) await onSignedIn();
  });

  if (!services.passkeys.isSupported) return null;

  return (
    <>
      <Button
        label={t("passkeys.signIn")}
        icon="finger-print"
        variant="tonal"
        isLoading={signIn.isPending}
        onPress={signIn.run}
      />
      {signIn.error && <Notice tone="error" message={getPasskeyErrorMessage(signIn.error, "signIn")} />}
    </>
  );
}
