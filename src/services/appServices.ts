import { QueryClient } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import { createHttpClient } from "./api/httpClient";
import type { FileStore } from "./files/fileStore";
import type { SecureStorage } from "./secureStorage";
import { addSessionInterceptors } from "./session/sessionInterceptors";

/** What an entry point hands in: everything that differs between a store build and development. */
export interface PlatformServices {
  apiUrl: string;
  files: FileStore;
  secureStorage: SecureStorage;
  openSettings(): Promise<void>;
}

export interface AppServices extends PlatformServices {
  http: AxiosInstance;
  queryClient: QueryClient;
}

export function createAppServices(platformServices: PlatformServices): AppServices {
  const services = {
    ...platformServices,
    http: createHttpClient(platformServices.apiUrl),
    queryClient: new QueryClient({
      defaultOptions: { queries: { retry: false }, mutations: { networkMode: "always" } },
    }),
  };
  addSessionInterceptors(services);
  return services;
}
