import type { AxiosInstance } from "axios";

import type { PasskeyResponse, TokensResponse } from "@/types/api";

import type { PasskeyCreationOptions, PasskeyRequestOptions } from "../passkeys/passkeyService";

export async function getPasskeyCreationOptions(http: AxiosInstance): Promise<PasskeyCreationOptions> {
  return (await http.post("/auth/passkey/registration/options")).data;
}

export async function registerPasskey(http: AxiosInstance, credential: object, name?: string): Promise<void> {
  await http.post("/auth/passkey/registration/verify", { credential, name });
}

export async function getPasskeyRequestOptions(http: AxiosInstance): Promise<PasskeyRequestOptions> {
  return (await http.post("/auth/passkey/sign-in/options", undefined, { isAnonymous: true })).data;
}

export async function verifyPasskey(http: AxiosInstance, credential: object): Promise<TokensResponse> {
  return (
    await http.post<TokensResponse>("/auth/passkey/sign-in/verify", { credential }, { isAnonymous: true })
  ).data;
}

export async function listPasskeys(http: AxiosInstance): Promise<PasskeyResponse[]> {
  return (await http.get<PasskeyResponse[]>("/auth/passkey")).data;
}

export async function deletePasskey(http: AxiosInstance, passkeyId: string): Promise<void> {
  await http.delete(`/auth/passkey/${passkeyId}`);
}
