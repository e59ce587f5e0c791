import { File } from "expo-file-system";

import { deviceFileStore } from "./deviceFileStore";

const REQUEST = { url: "", headers: {}, signal: new AbortController().signal, onProgress: jest.fn() };

/** Streams into the target file, as Android does. */
function mockDownload(isInterrupted: boolean) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_, target) => {
    const file = new File(target.uri);
    await file.write(new Uint8Array(3));
    if (isInterrupted) throw new Error("connection lost");
    return file;
  });
}

beforeEach(() => deviceFileStore.deleteAllFiles());

test("a finished download leaves only the named file", async () => {
  mockDownload(false);

  await deviceFileStore.downloadFile("cache-result.jpg", REQUEST);

  expect(await deviceFileStore.listFiles("")).toEqual([{ fileName: "cache-result.jpg", sizeBytes: 3 }]);
});

test("an interrupted download leaves no file", async () => {
  mockDownload(true);

  await expect(deviceFileStore.downloadFile("cache-result.jpg", REQUEST)).rejects.toThrow("connection lost");

  expect(await deviceFileStore.listFiles("")).toEqual([]);
});
