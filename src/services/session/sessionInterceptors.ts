import {
  type AxiosRequestConfig,
  type AxiosResponse,
  CanceledError,
  HttpStatusCode,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from "axios";

import { useSessionStore } from "@/stores/sessionStore";

import type { AppServices } from "../appServices";

import { getFreshAccessToken, refreshTokens } from "./accessToken";

/** Keeps one user's request, or its late response, from reaching the next user's session. */
function assertSameUser({ userId, url }: AxiosRequestConfig): void {
  if (userId && userId !== useSessionStore.getState().userId) {
    throw new CanceledError(`the session that requested ${url} has ended`);
  }
}

async function authorizeRequest(
  services: AppServices,
  request: InternalAxiosRequestConfig,
): Promise<InternalAxiosRequestConfig> {
  if (request.isAnonymous) return request;
  request.userId ??= useSessionStore.getState().userId ?? undefined;
  const accessToken = await getFreshAccessToken(services);
  assertSameUser(request);
  if (accessToken) request.headers.Authorization = `Bearer ${accessToken}`;
  return request;
}

async function retryUnauthorizedRequest(services: AppServices, error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || error.response?.status !== HttpStatusCode.Unauthorized) throw error;
  const request = error.config;
  const { tokens } = useSessionStore.getState();
  if (!tokens || !request?.userId || request.isRetry) throw error;

  const wasTokenReplaced = request.headers.Authorization !== `Bearer ${tokens.accessToken}`;
  if (!wasTokenReplaced) await refreshTokens(services, tokens);
  return services.http.request({ ...request, isRetry: true });
}

export function addSessionInterceptors(services: AppServices): void {
  const { interceptors } = services.http;
  interceptors.request.use((request) => authorizeRequest(services, request));
  interceptors.response.use(
    (response) => {
      assertSameUser(response.config);
      return response;
    },
    (error) => retryUnauthorizedRequest(services, error),
  );
}
