import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";

import { setSessionTokens } from "@/stores/sessionStore";
import { createTokens } from "@test/factories";
import { createMemoryFileStore } from "@test/memoryFileStore";

import { CACHE_FILE_PREFIX, USAGE_STORAGE_KEY } from "./cacheUsage";
import { createPictureCache } from "./pictureCache";

const MAX_SIZE_BYTES = 30;

/** A storage key is `<name>-<size in bytes>`. */
function getSizeBytes(storageKey: string) {
  return Number(storageKey.split("-").at(-1));
}

function createContext() {
  const files = createMemoryFileStore();
  const downloadFile = jest
    .spyOn(files, "downloadFile")
    .mockImplementation((fileName) =>
      files.writeFile(fileName, new Uint8Array(getSizeBytes(fileName)), "image/jpeg"),
    );
  const openCache = () =>
    createPictureCache({
      files,
      apiUrl: "http://127.0.0.1:1",
      getAccessToken: async () => "token",
      maxSizeBytes: MAX_SIZE_BYTES,
    });
  const listCachedKeys = async () =>
    (await files.listFiles(CACHE_FILE_PREFIX)).map(({ fileName }) => fileName.split("user-1-")[1]).sort();
  return { files, downloadFile, openCache, listCachedKeys, cache: openCache() };
}

beforeEach(() => setSessionTokens(createTokens()));

test("the cache holds the most recently used files that fit, across restarts", async () => {
  const storageKeys = fc.constantFrom("a-3", "b-7", "c-10", "d-12", "e-18", "f-30");
  const steps = fc.array(fc.record({ storageKey: storageKeys, isRestart: fc.boolean() }), { maxLength: 30 });

  const property = fc.asyncProperty(steps, async (uses) => {
    await AsyncStorage.clear();
    const { openCache, listCachedKeys } = createContext();
    let cache = openCache();
    let expectedKeys: string[] = [];
    for (const { storageKey, isRestart } of uses) {
      if (isRestart) cache = openCache();
      await cache.loadFile(storageKey);

      expectedKeys = [...new Set([storageKey, ...expectedKeys])];
      while (expectedKeys.reduce((sum, key) => sum + getSizeBytes(key), 0) > MAX_SIZE_BYTES)
        expectedKeys.pop();
      expect(await listCachedKeys()).toEqual([...expectedKeys].sort());
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test("a download carries the access token", async () => {
  const { cache, downloadFile } = createContext();

  await cache.loadFile("a-3");

  expect(downloadFile.mock.calls[0]![1]).toMatchObject({
    url: "http://127.0.0.1:1/files/a-3",
    headers: { Authorization: "Bearer token" },
  });
});

test("simultaneous and later loads of one key share one download", async () => {
  const { cache, downloadFile } = createContext();

  await Promise.all([cache.loadFile("a-3"), cache.loadFile("a-3")]);
  await cache.loadFile("a-3");

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test("a file that the system purged is downloaded again", async () => {
  const { cache, files, listCachedKeys } = createContext();
  await cache.loadFile("a-3");
  await files.deleteAllFiles();

  await cache.loadFile("a-3");

  expect(await listCachedKeys()).toEqual(["a-3"]);
});

test("a failed download is tried again by the next load", async () => {
  const { cache, downloadFile } = createContext();
  downloadFile.mockRejectedValueOnce(new Error("connection lost"));
  await expect(cache.loadFile("a-3")).rejects.toThrow("connection lost");

  await expect(cache.loadFile("a-3")).resolves.toHaveProperty("uri");
});

test("the size cap holds when the stored usage order is corrupt", async () => {
  const { cache, openCache, listCachedKeys } = createContext();
  await cache.loadFile("f-30");
  await AsyncStorage.setItem(USAGE_STORAGE_KEY, '["cache-');

  await openCache().loadFile("a-3");

  expect(await listCachedKeys()).toEqual(["a-3"]);
});

test("eviction leaves draft files alone", async () => {
  const { cache, files } = createContext();
  await files.writeFile("draft-photo.jpg", new Uint8Array(2 * MAX_SIZE_BYTES), "image/jpeg");

  await cache.loadFile("f-30");

  expect(await files.findFile("draft-photo.jpg")).not.toBeNull();
});

test("one user's file is not served to another", async () => {
  const { cache, downloadFile } = createContext();
  await cache.loadFile("a-3");

  setSessionTokens(createTokens({ userId: "user-2" }));
  await cache.loadFile("a-3");

  expect(downloadFile).toHaveBeenCalledTimes(2);
});

test("a file that is deleted while it downloads does not stay", async () => {
  const { cache, listCachedKeys } = createContext();

  await Promise.all([cache.loadFile("a-3"), cache.deleteFiles(["a-3"])]);

  expect(await listCachedKeys()).toEqual([]);
});

test("a file whose seed cannot be read is downloaded", async () => {
  const { cache, downloadFile } = createContext();

  cache.seedFile("a-3", () => Promise.reject(new Error("file does not exist")));
  await cache.loadFile("a-3");

  expect(downloadFile).toHaveBeenCalledTimes(1);
});
