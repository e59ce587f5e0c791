import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState, type AppStateStatus } from "react-native";

import { useConnectionStore } from "@/stores/connectionStore";
import { createTestServices } from "@test/testServices";

import { CONFIRMATION_DELAY_MS, RECOVERY_INTERVAL_MS, startConnectionMonitor } from "./connectionMonitor";

jest.useFakeTimers();

const { setNetworkConnected } = jest.requireMock("expo-network");
let context: ReturnType<typeof createTestServices>;
let stopMonitor: () => void;
let setAppState: (appState: AppStateStatus) => void;

beforeEach(async () => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    setAppState = listener as typeof setAppState;
    return { remove: jest.fn() };
  });
  context = createTestServices();
  stopMonitor = startConnectionMonitor(context.services.http);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopMonitor());

function getStatus() {
  return useConnectionStore.getState().status;
}

async function failRequestWithServerDown() {
  context.api.onGet("/health").networkError();
  context.api.onGet("/account").networkError();
  await context.services.http.get("/account").catch(() => undefined);
  await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS);
}

test("a lost network is reported as offline, also to react-query", async () => {
  setNetworkConnected(false);
  await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS);

  expect(getStatus()).toBe("offline");
  expect(onlineManager.isOnline()).toBe(false);
});

test("a short gap between two networks is not reported", async () => {
  const statuses: string[] = [];
  const unsubscribe = useConnectionStore.subscribe(({ status }) => statuses.push(status));

  setNetworkConnected(false);
  await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS / 2);
  setNetworkConnected(true);
  await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS);
  unsubscribe();

  expect(statuses).not.toContain("offline");
});

test("a failed request with the server down is reported as unreachable", async () => {
  await failRequestWithServerDown();

  expect(getStatus()).toBe("unreachable");
});

test("the status recovers by itself when the server returns", async () => {
  await failRequestWithServerDown();

  context.api.onGet("/health").reply(200);
  await jest.advanceTimersByTimeAsync(RECOVERY_INTERVAL_MS);

  expect(getStatus()).toBe("online");
});

test("a request that fails on resume does not report a disconnect", async () => {
  context.api.onGet("/account").timeout();

  setAppState("background");
  setAppState("active");
  await context.services.http.get("/account").catch(() => undefined);
  await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS);

  expect(getStatus()).toBe("online");
});

test("react-query learns that the app is in the background", () => {
  setAppState("background");

  expect(focusManager.isFocused()).toBe(false);
});
