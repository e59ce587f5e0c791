import { webcrypto } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export const randomUUID = () => webcrypto.randomUUID();

export const digest = (algorithm: string, data: Uint8Array<ArrayBuffer>) =>
  webcrypto.subtle.digest(algorithm, data);
