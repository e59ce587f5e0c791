import { AppProviders } from "@/components/layout/AppProviders";
import { useSessionStore } from "@/stores/sessionStore";
import { createTokens, USER_ID } from "@test/factories";
import { createTestServices } from "@test/testServices";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { useFakeBillingStore } from "../billing/fakeBillingStore";

import { DevPanel } from "./DevPanel";

async function openPanel() {
  jest.useFakeTimers();
  const { services, api } = createTestServices();
  await render(
    <AppProviders services={services}>
      <DevPanel />
    </AppProviders>,
  );
  await fireEvent.press(screen.getByRole("button", { name: "Open the dev panel" }));
  return api;
}

test("one tap signs in the PRO test user", async () => {
  const api = await openPanel();
  api
    .onPost("/dev/login", { email: "pro@example.com", subscriptionStatus: "active" })
    .reply(200, createTokens());

  await fireEvent.press(screen.getByRole("button", { name: "Sign in as PRO" }));

  await waitFor(() => expect(useSessionStore.getState().userId).toBe(USER_ID));
});

test("a billing chip sets the fake billing's mode", async () => {
  await openPanel();

  await fireEvent.press(screen.getByRole("radio", { name: "cancel" }));

  expect(useFakeBillingStore.getState().mode).toBe("cancel");
});

test("a model chip is selected once the server has accepted it", async () => {
  const api = await openPanel();
  api.onPut("/dev/model", { delaySeconds: 45, errorCode: null }).reply(204);

  await fireEvent.press(screen.getByRole("radio", { name: "slow" }));

  expect(await screen.findByRole("radio", { name: "slow", checked: true })).toBeOnTheScreen();
});
