import type { PasskeyService } from "@/services/passkeys/passkeyService";

export const CREDENTIAL = { id: "credential-1" };

export function createMockPasskeys(): jest.Mocked<PasskeyService> {
  return {
    isSupported: true,
    createCredential: jest.fn().mockResolvedValue(CREDENTIAL),
    getCredential: jest.fn().mockResolvedValue(CREDENTIAL),
  };
}
