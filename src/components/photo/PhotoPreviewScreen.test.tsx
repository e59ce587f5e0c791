import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { setDraftMask, useDraftStore } from "@/stores/draftStore";
import { FILE_PHOTO, startFileDraft } from "@test/draftFixtures";
import { renderApp } from "@test/renderApp";

async function replaceWithExample() {
  await fireEvent.press(screen.getByRole("button", { name: "Replace photo" }));
  await fireEvent.press(await screen.findByRole("button", { name: "Example 1" }));
}

test.each([
  ["interior", "/create/options"],
  ["paint", "/create/mask"],
  ["replace", "/create/mask"],
] as const)("in %s, Continue opens %s", async (tool, expectedPathname) => {
  const { getPathname } = await renderApp("/create/preview", { context: await startFileDraft(tool) });

  await fireEvent.press(screen.getByRole("button", { name: "Continue" }));

  expect(getPathname()).toBe(expectedPathname);
});

test("Replace photo leads to Photo Source, so the picker never opens over a closing modal", async () => {
  const { getPathname } = await renderApp("/create/preview", { context: await startFileDraft("interior") });

  await fireEvent.press(screen.getByRole("button", { name: "Replace photo" }));

  expect(getPathname()).toBe("/create/source");
});

test("replacing the photo clears the mask", async () => {
  const context = await startFileDraft("paint");
  setDraftMask({ kind: "stored", maskId: "mask-1", storageKey: "mask-1.png" });
  await renderApp("/create/preview", { context });

  await replaceWithExample();

  expect(useDraftStore.getState().mask).toBeNull();
});

test("replacing the photo deletes its file", async () => {
  const { services } = await renderApp("/create/preview", { context: await startFileDraft("interior") });

  await replaceWithExample();

  expect(await services.files.findFile(FILE_PHOTO.fileName)).toBeNull();
});

test.each(["/create/preview", "/create/mask"])("%s without a draft photo opens Photo Source", async (url) => {
  const { getPathname } = await renderApp(url);

  await waitFor(() => expect(getPathname()).toBe("/create/source"));
});

test("a draft whose photo the system purged asks for the photo again", async () => {
  const context = await startFileDraft("interior");
  await context.services.files.deleteAllFiles();

  const { getPathname } = await renderApp("/create/preview", { context });

  expect(await screen.findByText(/Please choose it again/)).toBeOnTheScreen();
  expect(getPathname()).toBe("/create/source");
});

test("a draft whose mask the system purged keeps its photo", async () => {
  const context = await startFileDraft("paint");
  setDraftMask({ kind: "file", fileName: "purged.png" });

  await renderApp("/create/preview", { context });

  await screen.findByText(/Please mark it again/);
  expect(useDraftStore.getState()).toMatchObject({ photo: FILE_PHOTO, mask: null });
});
