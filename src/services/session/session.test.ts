import AsyncStorage from "@react-native-async-storage/async-storage";

import { startDraft, useDraftStore } from "@/stores/draftStore";
import { setSessionTokens, useSessionStore } from "@/stores/sessionStore";
import { createTokens, USER_ID } from "@test/factories";
import { storeSession } from "@test/storeSession";
import { createTestServices } from "@test/testServices";

import type { AppServices } from "../appServices";

import { restoreSession, signOut, startSession } from "./session";

async function createUserData(services: AppServices) {
  startDraft({ tool: "garden" });
  services.queryClient.setQueryData(["designs"], ["design-1"], { updatedAt: 0 });
  await services.files.writeFile("photo.jpg", new Uint8Array(1), "image/jpeg");
  await AsyncStorage.setItem("recents-index", "[]");
}

async function restartApp(services: AppServices) {
  setSessionTokens(null);
  await restoreSession(services);
  return useSessionStore.getState().userId;
}

async function expectNoUserData(services: AppServices) {
  expect(useDraftStore.getState()).toEqual(useDraftStore.getInitialState());
  expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await services.files.findFile("photo.jpg")).toBeNull();
  expect(await AsyncStorage.getItem("recents-index")).toBeNull();
}

let { services, api } = createTestServices();

beforeEach(() => {
  ({ services, api } = createTestServices());
});

afterEach(() => services.queryClient.clear());

test("a session survives a restart", async () => {
  await storeSession(services);

  expect(await restartApp(services)).toBe(USER_ID);
});

test("tokens left by an earlier install are discarded on the first launch", async () => {
  await storeSession(services);
  await AsyncStorage.clear();

  expect(await restartApp(services)).toBeNull();
  expect(await services.secureStorage.getItem("session-v1")).toBeNull();
});

test.each(["not json", "null", '{"accessToken":"no-jwt","refreshToken":"token"}'])(
  "the stored value %s means signed out",
  async (storedValue) => {
    await storeSession(services);
    await services.secureStorage.setItem("session-v1", storedValue);

    expect(await restartApp(services)).toBeNull();
  },
);

test("a keychain error clears the last user's data", async () => {
  await storeSession(services);
  await createUserData(services);
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error("decryption failed"));

  await restartApp(services);

  await expectNoUserData(services);
});

test("a visitor's draft survives a restart and signing in", async () => {
  startDraft({ tool: "garden" });

  await restartApp(services);
  await startSession(services, createTokens());

  expect(useDraftStore.getState().tool).toBe("garden");
});

test("signing in as another user clears the last user's data", async () => {
  await storeSession(services);
  await createUserData(services);

  await startSession(services, createTokens({ userId: "user-2" }));

  await expectNoUserData(services);
});

test("signing out clears the user's data", async () => {
  await storeSession(services);
  await createUserData(services);

  await signOut(services);

  await expectNoUserData(services);
});

test("signing out revokes the refresh token", async () => {
  await storeSession(services);

  await signOut(services);

  expect(api.history.post).toMatchObject([{ url: "/auth/logout", data: '{"refreshToken":"refresh-token"}' }]);
});

test("signing out works offline", async () => {
  api.onPost("/auth/logout").networkError();
  await storeSession(services);

  await signOut(services);

  expect(await restartApp(services)).toBeNull();
});
