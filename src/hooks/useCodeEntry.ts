import { useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode, parseApiError } from "@/services/api/apiError";
import { verifySignInCode } from "@/services/api/auth";
import { startSession } from "@/services/session/session";
import { CODE_LENGTH, normalizeCode } from "@/utils/signInInput";

import { useExclusiveMutation } from "./useExclusiveMutation";
import { useServices } from "./useServices";

interface CodeEntry {
  code: string;
  changeText: (text: string) => void;
  isVerifying: boolean;
  /** The server has discarded the code after too many wrong attempts. */
  isLocked: boolean;
  fieldError: string | undefined;
  /** A failure that is not the code's fault, so `retry` sends the same code again. */
  requestError: Error | null;
  retry: () => void;
}

/** Verifies the code as soon as its last digit is entered. */
export function useCodeEntry(email: string, onSignedIn: () => Promise<void>): CodeEntry {
  const { t } = useTranslation();
  const services = useServices();
  const [code, setCode] = useState("");

  const verification = useExclusiveMutation(async (enteredCode: string) => {
    try {
      await startSession(services, await verifySignInCode(services.http, email, enteredCode));
    } catch (error) {
      if (hasErrorCode(error, "invalid_code")) setCode("");
      throw error;
    }
    await onSignedIn();
  });

  const { code: errorCode, attemptsRemaining } = parseApiError(verification.error);
  const isWrong = errorCode === "invalid_code";
  const isLocked = attemptsRemaining === 0;

  return {
    code,
    changeText(text) {
      const newCode = normalizeCode(text, code);
      if (verification.isPending || newCode === code) return;
      setCode(newCode);
      verification.reset();
      if (newCode.length === CODE_LENGTH) void verification.run(newCode);
    },
    isVerifying: verification.isPending,
    isLocked,
    fieldError: isWrong ? t(isLocked ? "signIn.code.tooManyAttempts" : "errors.invalid_code") : undefined,
    requestError: isWrong ? null : verification.error,
    retry: () => verification.run(code),
  };
}
