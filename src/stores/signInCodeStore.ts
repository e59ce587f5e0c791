import { create } from "zustand";

const CODE_LIFETIME_MS = 10 * 60_000;

export interface SentCode {
  email: string;
  sentAt: number;
}

/** Outlives Sign-in, so that closing it by mistake does not make the code in the inbox useless. */
const useSignInCodeStore = create<{ sentCode: SentCode | null }>(() => ({ sentCode: null }));

export function setSentCode(sentCode: SentCode | null): void {
  useSignInCodeStore.setState({ sentCode });
}

export function findUnexpiredCode(): SentCode | null {
  const { sentCode } = useSignInCodeStore.getState();
  return sentCode && Date.now() - sentCode.sentAt < CODE_LIFETIME_MS ? sentCode : null;
}
