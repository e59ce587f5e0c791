import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";

import { requestSignInCode } from "@/services/api/auth";
import { findUnexpiredCode, type SentCode, setSentCode } from "@/stores/signInCodeStore";
import { navigateBack } from "@/utils/navigation";

import { useFetchAccount } from "./useAccount";
import { useServices } from "./useServices";

type SignInStep = { name: "email"; email: string } | ({ name: "code" } & SentCode) | { name: "passkeyOffer" };

interface SignInFlow {
  step: SignInStep;
  sendCode: (email: string) => Promise<void>;
  editEmail: (email: string) => void;
  offerPasskey: () => Promise<void>;
  finishSignIn: () => Promise<void>;
}

function getInitialStep(): SignInStep {
  const sentCode = findUnexpiredCode();
  return sentCode ? { name: "code", ...sentCode } : { name: "email", email: "" };
}

export function useSignInFlow(): SignInFlow {
  const { http, passkeys } = useServices();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const navigation = useNavigation();
  const fetchAccount = useFetchAccount();
  const [step, setStep] = useState(getInitialStep);

  async function finishSignIn(): Promise<void> {
    // If the account fails to load, the Paywall loads it again and closes itself for a subscriber.
    const account = next === "paywall" ? await fetchAccount().catch(() => null) : null;
    if (!navigation.isFocused()) return;
    if (next === "paywall" && !account?.subscription?.isEntitled) {
      router.replace("/paywall");
    } else {
      navigateBack();
    }
  }

  return {
    step,
    finishSignIn,
    async sendCode(email) {
      await requestSignInCode(http, email);
      const sentCode = { email, sentAt: Date.now() };
      setSentCode(sentCode);
      setStep({ name: "code", ...sentCode });
    },
    editEmail(email) {
      setSentCode(null);
      setStep({ name: "email", email });
    },
    async offerPasskey() {
      setSentCode(null);
      if (!passkeys.isSupported) return finishSignIn();
      setStep({ name: "passkeyOffer" });
    },
  };
}
