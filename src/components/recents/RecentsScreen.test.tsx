import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { PAGE_SIZE } from "@/services/designs/indexSync";
import { addIndexedDesigns, useDesignIndexStore } from "@/stores/designIndexStore";
import { createDatedDesign } from "@test/designServer";
import { renderApp } from "@test/renderApp";
import { renderWithDesigns, switchNetwork } from "@test/renderWithDesigns";

// Without a native layout pass, FlashList would measure nothing and render no cell.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 240 }),
}));

const JAPANDI = createDatedDesign(0);
const NAVY = createDatedDesign(1, { tool: "paint", options: { colorHex: "#24384F", finish: "matte" } });

function findCard(name: RegExp) {
  return screen.findByRole("button", { name });
}

test("a visitor is invited to sign in", async () => {
  const { getPathname } = await renderApp("/recents");

  await fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(getPathname()).toBe("/sign-in");
});

test("the empty state leads to Create", async () => {
  const { getPathname } = await renderWithDesigns("/recents", []);

  await screen.findByText("No designs yet");
  await fireEvent.press(screen.getByRole("button", { name: "Create a design" }));

  expect(getPathname()).toBe("/");
});

test("a card names the color, the tool and the date", async () => {
  await renderWithDesigns("/recents", [NAVY]);

  expect(await findCard(/^Navy, Paint · Jun 1[56], 2025$/)).toBeOnTheScreen();
});

test("tapping a card opens its Result", async () => {
  const { getPathname } = await renderWithDesigns("/recents", [JAPANDI, NAVY]);

  await fireEvent.press(await findCard(/^Navy/));

  expect(getPathname()).toBe("/result/design-1");
});

test("indexed designs appear before the server answers", async () => {
  addIndexedDesigns([JAPANDI]);

  await renderWithDesigns("/recents", [], {
    prepare: ({ api }) => api.onGet("/designs").reply(() => new Promise(() => undefined)),
  });

  expect(await findCard(/^Japandi/)).toBeOnTheScreen();
});

test("reaching the end of the grid loads the next page", async () => {
  const designs = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => createDatedDesign(index));
  await renderWithDesigns("/recents", designs);
  const [firstCard] = await screen.findAllByRole("button", { name: /^Japandi/ });
  expect(useDesignIndexStore.getState().designs).toHaveLength(PAGE_SIZE);

  await fireEvent(firstCard!, "endReached");

  await waitFor(() => expect(useDesignIndexStore.getState().designs).toEqual(designs));
});

test("a load error is not shown as empty", async () => {
  await renderWithDesigns("/recents", [], { prepare: ({ api }) => api.onGet("/designs").reply(500) });

  expect(await screen.findByText("We couldn't load your designs")).toBeOnTheScreen();
});

test("a failed sync is shown above the indexed designs", async () => {
  addIndexedDesigns([JAPANDI]);

  await renderWithDesigns("/recents", [], { prepare: ({ api }) => api.onGet("/designs").reply(500) });

  expect(await screen.findByText("We couldn't update your designs.")).toBeOnTheScreen();
});

test("a thumbnail that cannot be fetched shows a placeholder", async () => {
  await renderWithDesigns("/recents", [JAPANDI], {
    prepare: ({ services }) =>
      jest.spyOn(services.files, "downloadFile").mockRejectedValue(new Error("offline")),
  });

  expect(await screen.findByLabelText("Picture not available right now")).toBeOnTheScreen();
});

test("reconnecting syncs without a pull", async () => {
  const { server } = await renderWithDesigns("/recents", [NAVY]);
  await findCard(/^Navy/);
  await switchNetwork(false);

  server.designs = [JAPANDI, NAVY];
  await switchNetwork(true);

  expect(await findCard(/^Japandi/)).toBeOnTheScreen();
});

test("a long press deletes a design after confirmation", async () => {
  const { server } = await renderWithDesigns("/recents", [JAPANDI, NAVY]);

  await fireEvent(await findCard(/^Navy/), "longPress");
  await fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  await waitFor(() => expect(screen.queryByRole("button", { name: /^Navy/ })).toBeNull());
  expect(server.designs).toEqual([JAPANDI]);
});

test("a failed deletion is shown and keeps the design", async () => {
  const { api } = await renderWithDesigns("/recents", [NAVY]);
  api.resetHandlers();
  api.onDelete().networkError();
  await fireEvent(await findCard(/^Navy/), "longPress");

  await fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Navy/, includeHiddenElements: true })).toBeOnTheScreen();
});
