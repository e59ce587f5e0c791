import { fireEvent, screen } from "@testing-library/react-native";

import { useDraftStore } from "@/stores/draftStore";
import { renderApp } from "@test/renderApp";

test("tapping a card opens Photo Source for its tool", async () => {
  const { getPathname } = await renderApp("/");

  await fireEvent.press(screen.getByRole("button", { name: /Garden/ }));

  expect(getPathname()).toBe("/create/source");
  expect(useDraftStore.getState().tool).toBe("garden");
});

test("the badge leads a visitor to Sign-in", async () => {
  const { getPathname } = await renderApp("/");

  await fireEvent.press(screen.getByRole("button", { name: "Get PRO" }));

  expect(getPathname()).toBe("/sign-in");
});

test("the badge leads a lapsed subscriber to the Paywall", async () => {
  const { getPathname } = await renderApp("/", { user: "lapsed" });

  await fireEvent.press(await screen.findByRole("button", { name: "Renew PRO" }));

  expect(getPathname()).toBe("/paywall");
});

test("the badge tells a subscriber that PRO is active", async () => {
  await renderApp("/", { user: "pro" });

  expect(await screen.findByLabelText("PRO is active")).toBeOnTheScreen();
});
