import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";

import { addIndexedDesigns, INDEX_STORAGE_KEY, useDesignIndexStore } from "@/stores/designIndexStore";
import { setSessionTokens } from "@/stores/sessionStore";
import type { DesignResponse } from "@/types/api";
import { createDatedDesign, serveDesigns } from "@test/designServer";
import { createTokens } from "@test/factories";
import { createTestServices } from "@test/testServices";

import { removeLocalDesigns } from "./designUpdates";
import { loadNextIndexPage, PAGE_SIZE, syncDesignIndex } from "./indexSync";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 40 };
const HISTORY = Array.from({ length: 3 * PAGE_SIZE + 5 }, (_, index) => createDatedDesign(index));
const designLists = fc.subarray(HISTORY, { minLength: 0, maxLength: HISTORY.length });

function createContext(indexed: DesignResponse[], onServer: DesignResponse[]) {
  const context = createTestServices();
  useDesignIndexStore.setState({ ...useDesignIndexStore.getInitialState(), designs: indexed });
  serveDesigns(context.api, onServer);
  return context;
}

function getIndexedDesigns() {
  return useDesignIndexStore.getState().designs;
}

test("a sync leaves the start of the server's list, with every indexed design that still exists", async () => {
  const property = fc.asyncProperty(designLists, designLists, async (indexed, onServer) => {
    await syncDesignIndex(createContext(indexed, onServer).services);

    const designs = getIndexedDesigns();
    expect(designs).toEqual(onServer.slice(0, designs.length));
    expect(designs).toEqual(expect.arrayContaining(indexed.filter((design) => onServer.includes(design))));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("paging after a sync ends with the server's whole list", async () => {
  const property = fc.asyncProperty(designLists, designLists, async (indexed, onServer) => {
    const { services } = createContext(indexed, onServer);

    await syncDesignIndex(services);
    while (useDesignIndexStore.getState().nextCursor !== null) await loadNextIndexPage(services);

    expect(getIndexedDesigns()).toEqual(onServer);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a sync of an unchanged first page makes one request", async () => {
  const { services, api } = createContext(HISTORY.slice(0, PAGE_SIZE), HISTORY);

  await syncDesignIndex(services);

  expect(api.history.get).toHaveLength(1);
});

test("a design that succeeds during a sync stays indexed", async () => {
  const { services } = createContext([], [HISTORY[1]!]);

  const sync = syncDesignIndex(services);
  addIndexedDesigns([HISTORY[0]!]);
  await sync;

  expect(getIndexedDesigns()).toEqual(HISTORY.slice(0, 2));
});

test("a design that is deleted during a sync does not come back", async () => {
  const { services } = createContext([HISTORY[0]!], [HISTORY[0]!]);

  const sync = syncDesignIndex(services);
  removeLocalDesigns(services, ["design-0"]);
  await sync;

  expect(getIndexedDesigns()).toEqual([]);
});

test("a response for the previous user is dropped", async () => {
  const { services } = createContext([], HISTORY);
  setSessionTokens(createTokens());

  const sync = syncDesignIndex(services);
  setSessionTokens(createTokens({ userId: "user-2" }));
  await sync;

  expect(getIndexedDesigns()).toEqual([]);
});

test("a failed sync keeps the index", async () => {
  const { services, api } = createContext(HISTORY, []);
  api.onGet("/designs").networkError();

  await expect(syncDesignIndex(services)).rejects.toThrow();

  expect(getIndexedDesigns()).toEqual(HISTORY);
});

test("a deletion elsewhere removes the design's files, except a photo that another design uses", async () => {
  const { services } = createContext(HISTORY.slice(0, 2), [HISTORY[1]!]);
  const deleteFiles = jest.spyOn(services.pictures, "deleteFiles");

  await syncDesignIndex(services);

  expect(deleteFiles).toHaveBeenCalledWith([HISTORY[0]!.resultKey, HISTORY[0]!.thumbnailKey]);
});

test("the version 1 format opens", async () => {
  const state = { designs: [HISTORY[0]], trackedDesignId: "design-9" };
  await AsyncStorage.setItem(INDEX_STORAGE_KEY, JSON.stringify({ version: 1, state }));

  await useDesignIndexStore.persist.rehydrate();

  expect(useDesignIndexStore.getState()).toMatchObject(state);
});

test.each([
  ["truncated JSON", '{"version":1,"state":{"desi'],
  ["another shape", '{"version":1,"state":{"designs":7}}'],
  ["an incomplete design", '{"version":1,"state":{"designs":[{"id":"design-0"},null]}}'],
  ["an unknown version", JSON.stringify({ version: 99, state: { designs: [HISTORY[5]] } })],
])("a stored index with %s opens empty", async (_, storedValue) => {
  await AsyncStorage.setItem(INDEX_STORAGE_KEY, storedValue);

  await useDesignIndexStore.persist.rehydrate();

  expect(getIndexedDesigns()).toEqual([]);
});
