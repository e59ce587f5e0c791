import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { addIndexedDesigns, useDesignIndexStore } from "@/stores/designIndexStore";
import { useSessionStore } from "@/stores/sessionStore";
import { createDesign, createSubscription } from "@test/factories";
import { createMockBilling, STORE_PURCHASE } from "@test/mockBilling";
import { renderApp } from "@test/renderApp";
import { createTestServices } from "@test/testServices";

const PASSKEY = { id: "passkey-1", name: "iPhone", createdAt: "2027-01-05T12:00:00Z", lastUsedAt: null };

async function openSettings(user: "visitor" | "free" | "pro" = "pro") {
  const billing = createMockBilling();
  const context = createTestServices({ billing });
  context.api.onGet("/auth/passkey").reply(200, [PASSKEY]);
  return { ...(await renderApp("/settings", { user, context })), billing };
}

/** Presses the last match: a sheet's button follows the row that opened it. */
async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);
}

test("a visitor is offered Sign-in and no account actions", async () => {
  await openSettings("visitor");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete account" })).toBeNull();
});

test("a subscriber sees the e-mail, plan and renewal date", async () => {
  await openSettings();

  expect(await screen.findByText("user@example.com")).toBeOnTheScreen();
  expect(screen.getByText("PRO · Yearly")).toBeOnTheScreen();
  expect(screen.getByText(/Renews on March \d, 2099/)).toBeOnTheScreen();
});

test("Get PRO opens the Paywall", async () => {
  const { getPathname } = await openSettings("free");

  await pressButton("Get PRO");

  expect(getPathname()).toBe("/paywall");
});

test("Restore purchases confirms a restored subscription", async () => {
  const { api, billing } = await openSettings("free");
  billing.restore.mockResolvedValue(STORE_PURCHASE);
  api.onPost("/subscriptions/sync").reply(200, createSubscription());

  await pressButton("Restore purchases");

  expect(await screen.findByText("PRO is active")).toBeOnTheScreen();
});

test("the privacy policy opens on the API's host", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
  const { services } = await openSettings("visitor");

  await pressButton("Privacy policy");

  expect(openUrl).toHaveBeenCalledWith(`${services.apiUrl}/legal/privacy`);
});

test("a removed passkey leaves the list", async () => {
  const { api } = await openSettings();
  await pressButton(/iPhone/);
  api.onDelete("/auth/passkey/passkey-1").reply(204);
  api.onGet("/auth/passkey").reply(200, []);

  await pressButton("Remove passkey");

  await waitFor(() => expect(screen.queryByText("iPhone")).toBeNull());
});

test("Delete all designs empties the Recents index", async () => {
  addIndexedDesigns([createDesign()]);
  const { api } = await openSettings();
  api.onDelete("/designs").reply(204);
  await pressButton("Delete all designs");

  await pressButton("Delete all");

  await screen.findByText("All designs deleted");
  expect(useDesignIndexStore.getState().designs).toEqual([]);
});

test("Delete account warns that billing continues and links to the store", async () => {
  const { billing } = await openSettings();
  await pressButton("Delete account");

  await pressButton("Manage subscription");

  expect(screen.getByText("This doesn't cancel a subscription")).toBeOnTheScreen();
  expect(billing.openManagement).toHaveBeenCalled();
});

test("a deleted account is signed out", async () => {
  const { api } = await openSettings();
  api.onDelete("/account").reply(204);
  await pressButton("Delete account");

  await pressButton("Delete my account");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("a failed deletion is reported and keeps the session", async () => {
  const { api } = await openSettings();
  api.onDelete("/account").networkError();
  await pressButton("Delete account");

  await pressButton("Delete my account");

  expect(await screen.findByText(/Can't reach Remaison/)).toBeOnTheScreen();
  expect(useSessionStore.getState().userId).not.toBeNull();
});

test("signing out removes the e-mail from the screen", async () => {
  await openSettings();
  await screen.findByText("user@example.com");
  await pressButton("Sign out");

  await pressButton("Sign out");

  await waitFor(() => expect(screen.queryByText("user@example.com")).toBeNull());
});
