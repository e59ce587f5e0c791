import type { AxiosInstance } from "axios";

import type { TokensResponse } from "@/types/api";

export async function requestSignInCode(http: AxiosInstance, email: string): Promise<void> {
  await http.post("/auth/code/request", { email }, { isAnonymous: true });
}

export async function verifySignInCode(
  http: AxiosInstance,
  email: string,
  code: string,
): Promise<TokensResponse> {
  return (await http.post<TokensResponse>("/auth/code/verify", { email, code }, { isAnonymous: true })).data;
}

export async function exchangeRefreshToken(
  http: AxiosInstance,
  refreshToken: string,
): Promise<TokensResponse> {
  return (await http.post<TokensResponse>("/auth/refresh", { refreshToken }, { isAnonymous: true })).data;
}

export async function revokeRefreshToken(http: AxiosInstance, refreshToken: string): Promise<void> {
  await http.post("/auth/logout", { refreshToken }, { isAnonymous: true });
}
