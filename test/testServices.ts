import MockAdapter from "axios-mock-adapter";

import { createAppServices, type PlatformServices } from "@/services/appServices";

import { createFakeWebSockets } from "./fakeWebSockets";
import { createMemoryFileStore } from "./memoryFileStore";
import { createMockBilling } from "./mockBilling";
import { createMockPasskeys } from "./mockPasskeys";

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** Builds the app's services on in-memory adapters. `api` scripts the server's responses. */
export function createTestServices(overrides: Partial<PlatformServices> = {}) {
  const { sockets, createWebSocket } = createFakeWebSockets();
  const services = createAppServices({
    apiUrl: "http://127.0.0.1:1",
    billing: createMockBilling(),
    passkeys: createMockPasskeys(),
    files: createMemoryFileStore(),
    secureStorage: createMemoryStorage(),
    photoLibrary: { requestWritePermission: jest.fn(async () => true), savePicture: jest.fn() },
    shareSheet: { shareFile: jest.fn() },
    createWebSocket,
    openSettings: jest.fn(),
    ...overrides,
  });
  const api = new MockAdapter(services.http);
  api.onGet("/health").reply(200);
  api.onGet("/designs/active").reply(200, { design: null });
  return { services, sockets, api };
}
