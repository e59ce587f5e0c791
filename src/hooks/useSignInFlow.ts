import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";

import { requestSignInCode } from "@/services/api/auth";
import { navigateBack } from "@/utils/navigation";

import { useFetchAccount } from "./useAccount";
import { useServices } from "./useServices";

type SignInStep =
  | { name: "email"; email: string }
  | { name: "code"; email: string; sentAt: number }
  | { name: "passkeyOffer" };

interface SignInFlow {
  step: SignInStep;
  sendCode: (email: string) => Promise<void>;
  editEmail: (email: string) => void;
  offerPasskey: () => Promise<void>;
  finishSignIn: () => Promise<void>;
}

export function useSignInFlow(): SignInFlow {
  const { http, passkeys } = useServices();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const navigation = useNavigation();
  const fetchAccount = useFetchAccount();
  const [step, setStep] = useState<SignInStep>({ name: "email", email: "" });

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
      setStep({ name: "code", email, sentAt: Date.now() });
    },
    editEmail: (email) => setStep({ name: "email", email }),
    async offerPasskey() {
      if (!passkeys.isSupported) return finishSignIn();
      setStep({ name: "passkeyOffer" });
    },
  };
}
