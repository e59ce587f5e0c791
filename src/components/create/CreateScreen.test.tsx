import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { EXAMPLE_SIZE } from "@/config/examples";
import { markDraftSubmitted, startDraft, useDraftStore } from "@/stores/draftStore";
import { FILE_PHOTO, startFileDraft } from "@test/draftFixtures";
import { renderApp } from "@test/renderApp";

test("tapping a card opens Photo Source for its tool", async () => {
  const { getPathname } = await renderApp("/");

  await fireEvent.press(screen.getByRole("button", { name: /Garden/ }));

  expect(getPathname()).toBe("/create/source");
  expect(useDraftStore.getState().tool).toBe("garden");
});

describe("the card of an unfinished draft", () => {
  test.each([
    ["garden", "Finish your Garden design", "/create/options"],
    ["paint", "Finish your Paint design", "/create/mask"],
  ] as const)("reopens the next step of %s", async (tool, name, expectedPathname) => {
    const { getPathname } = await renderApp("/", { context: await startFileDraft(tool) });

    await fireEvent.press(screen.getByRole("button", { name }));

    expect(getPathname()).toBe(expectedPathname);
  });

  test("is shown for a stored draft that has no isSubmitted field", async () => {
    const state = { tool: "garden", photo: FILE_PHOTO, mask: null, options: { style: "zen" } };
    await AsyncStorage.setItem("draft", JSON.stringify({ state, version: 1 }));

    await renderApp("/");

    expect(screen.getByRole("button", { name: "Finish your Garden design" })).toBeOnTheScreen();
  });

  test("is not shown once a design has used the draft", async () => {
    const context = await startFileDraft("garden");
    markDraftSubmitted();

    await renderApp("/", { context });

    expect(screen.queryByText(/^Finish your/)).toBeNull();
  });

  test("is not shown for an example without a mask", async () => {
    startDraft({ tool: "garden", photo: { kind: "example", exampleKey: "garden-1", ...EXAMPLE_SIZE } });

    await renderApp("/");

    expect(screen.queryByText(/^Finish your/)).toBeNull();
  });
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
