import { type AxiosInstance, create } from "axios";

import { useSessionStore } from "@/stores/sessionStore";

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  const http = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.request.use((request) => {
    const { tokens } = useSessionStore.getState();
    if (tokens) {
      request.headers.Authorization = `Bearer ${tokens.accessToken}`;
    }
    return request;
  });
  return http;
}
