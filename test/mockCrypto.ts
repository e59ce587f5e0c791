import { createHash } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

// Web Crypto would finish on a thread, which `waitFor` under fake timers does not wait for.
export const digest = async (algorithm: string, data: Uint8Array) =>
  new Uint8Array(createHash(algorithm).update(data).digest()).buffer;
