import type { ReactNode } from "react";

import { PictureScreen } from "@/components/account/PictureScreen";
import { CodeStep } from "@/components/signIn/CodeStep";
import { EmailStep } from "@/components/signIn/EmailStep";
import { PasskeyOfferStep } from "@/components/signIn/PasskeyOfferStep";
import { SHOWCASES } from "@/config/showcases";
import { useSignInFlow } from "@/hooks/useSignInFlow";

export default function SignInScreen(): ReactNode {
  const { step, sendCode, editEmail, offerPasskey, finishSignIn } = useSignInFlow();

  return (
    <PictureScreen picture={SHOWCASES.exterior.after}>
      {step.name === "email" && (
        <EmailStep initialEmail={step.email} onSendCode={sendCode} onPasskeySignIn={finishSignIn} />
      )}
      {step.name === "code" && (
        <CodeStep
          // A new code starts with empty cells and a new count of attempts.
          key={step.sentAt}
          email={step.email}
          sentAt={step.sentAt}
          onResend={() => sendCode(step.email)}
          onEditEmail={() => editEmail(step.email)}
          onSignedIn={offerPasskey}
        />
      )}
      {step.name === "passkeyOffer" && <PasskeyOfferStep onDone={finishSignIn} />}
    </PictureScreen>
  );
}
