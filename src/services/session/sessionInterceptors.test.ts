import { CanceledError } from "axios";

import { useSessionStore } from "@/stores/sessionStore";
import { createTokens } from "@test/factories";
import { storeSession } from "@test/storeSession";
import { createTestServices } from "@test/testServices";

import { parseApiError } from "../api/apiError";

import { signOut } from "./session";
import { loadTokens } from "./tokenStorage";

const UNAUTHORIZED = { code: "unauthorized" };
const NEW_TOKENS = { ...createTokens({ lifetimeSeconds: 3600 }), refreshToken: "new-refresh-token" };

async function createSignedInServices(lifetimeSeconds: number) {
  const { services, api } = createTestServices();
  await storeSession(services, createTokens({ lifetimeSeconds }));
  api
    .onGet("/account")
    .reply(({ headers }) =>
      headers?.Authorization === `Bearer ${NEW_TOKENS.accessToken}` ? [200] : [401, UNAUTHORIZED],
    );
  return { services, api, http: services.http };
}

test("a nearly expired token is refreshed before the request is sent", async () => {
  const { api, http } = await createSignedInServices(30);
  api.onPost("/auth/refresh").reply(200, NEW_TOKENS);

  await http.get("/account");

  expect(api.history.map((request) => request.url)).toEqual(["/auth/refresh", "/account"]);
});

test("refreshed tokens are stored", async () => {
  const { services, api, http } = await createSignedInServices(-1);
  api.onPost("/auth/refresh").reply(200, NEW_TOKENS);

  await http.get("/account");

  expect(await loadTokens(services.secureStorage)).toEqual(NEW_TOKENS);
});

test.each([
  ["expired on the phone's clock", -1],
  ["rejected by the server", 900],
])("parallel requests with a token %s share one refresh", async (_, lifetimeSeconds) => {
  const { api, http } = await createSignedInServices(lifetimeSeconds);
  api.onPost("/auth/refresh").reply(200, NEW_TOKENS);

  await Promise.all([http.get("/account"), http.get("/account"), http.get("/account")]);

  expect(api.history.post).toHaveLength(1);
});

test("every waiting request fails when the shared refresh does", async () => {
  const { api, http } = await createSignedInServices(-1);
  api.onPost("/auth/refresh").networkError();

  const errors = await Promise.all([1, 2].map(() => http.get("/account").catch(parseApiError)));

  expect(errors).toEqual([{ code: "unreachable" }, { code: "unreachable" }]);
});

test.each(["networkErrorOnce", "timeoutOnce"] as const)(
  "the session survives a refresh that ends in %s",
  async (failure) => {
    const { api, http } = await createSignedInServices(-1);
    api.onPost("/auth/refresh")[failure]();
    api.onPost("/auth/refresh").reply(200, NEW_TOKENS);
    await expect(http.get("/account")).rejects.toThrow();

    expect((await http.get("/account")).status).toBe(200);
  },
);

test("a rejected refresh ends the session", async () => {
  const { services, api, http } = await createSignedInServices(900);
  api.onPost("/auth/refresh").reply(401, UNAUTHORIZED);

  await expect(http.get("/account")).rejects.toThrow();

  expect(useSessionStore.getState().userId).toBeNull();
  expect(await loadTokens(services.secureStorage)).toBeNull();
});

test("a request is repeated only once after a 401", async () => {
  const { api, http } = await createSignedInServices(900);
  api.onPost("/auth/refresh").reply(200, NEW_TOKENS);
  api.onGet("/designs").reply(401, UNAUTHORIZED);

  await expect(http.get("/designs")).rejects.toThrow();

  expect(api.history.get).toHaveLength(2);
});

test("a refresh that finishes after sign-out does not sign the user back in", async () => {
  const { services, api, http } = await createSignedInServices(-1);
  api.onPost("/auth/refresh").reply(async () => {
    await signOut(services);
    return [200, NEW_TOKENS];
  });

  await expect(http.get("/account")).rejects.toThrow(CanceledError);

  expect(await loadTokens(services.secureStorage)).toBeNull();
});

test("a response that arrives after sign-out is discarded", async () => {
  const { services, api, http } = await createSignedInServices(900);
  api.onGet("/designs").reply(async () => {
    await signOut(services);
    return [200, { items: [] }];
  });

  await expect(http.get("/designs")).rejects.toThrow(CanceledError);
});

test("a request times out after 15 seconds", async () => {
  const { services, api } = createTestServices();

  await services.http.get("/health");

  expect(api.history.get[0]?.timeout).toBe(15_000);
});
