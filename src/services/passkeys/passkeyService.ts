import type { create, get } from "react-native-passkeys";

export type PasskeyCreationOptions = Parameters<typeof create>[0];
export type PasskeyRequestOptions = Parameters<typeof get>[0];

/** The platform's WebAuthn sheets. Each resolves to the credential's JSON, or to null if the user cancels. */
export interface PasskeyService {
  isSupported: boolean;
  createCredential(options: PasskeyCreationOptions): Promise<object | null>;
  getCredential(options: PasskeyRequestOptions): Promise<object | null>;
}
