import { QueryClient } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import { createHttpClient } from "./api/httpClient";
import type { BillingService } from "./billing/billingService";
import type { FileStore } from "./files/fileStore";
import { createPictureCache, type PictureCache } from "./files/pictureCache";
import type { PasskeyService } from "./passkeys/passkeyService";
import type { PhotoLibrary } from "./photoLibrary";
import type { SecureStorage } from "./secureStorage";
import { getFreshAccessToken } from "./session/accessToken";
import { addSessionInterceptors } from "./session/sessionInterceptors";
import type { ShareSheet } from "./shareSheet";

/** What an entry point hands in: everything that differs between a store build and development. */
export interface PlatformServices {
  apiUrl: string;
  billing: BillingService;
  passkeys: PasskeyService;
  files: FileStore;
  secureStorage: SecureStorage;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  createWebSocket(url: string): WebSocket;
  openSettings(): Promise<void>;
}

export interface AppServices extends PlatformServices {
  http: AxiosInstance;
  queryClient: QueryClient;
  pictures: PictureCache;
}

export function createAppServices(platformServices: PlatformServices): AppServices {
  const services: AppServices = {
    ...platformServices,
    http: createHttpClient(platformServices.apiUrl),
    pictures: createPictureCache({
      ...platformServices,
      getAccessToken: () => getFreshAccessToken(services),
    }),
    queryClient: new QueryClient({
      defaultOptions: { queries: { retry: false }, mutations: { networkMode: "always" } },
    }),
  };
  addSessionInterceptors(services);
  return services;
}
