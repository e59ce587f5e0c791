import { STALL_TIMEOUT_MS } from "@/utils/withStallTimeout";
import { createMemoryFileStore } from "@test/memoryFileStore";

import { createDownloadQueue, MAX_ACTIVE_DOWNLOADS } from "./downloadQueue";
import type { DownloadRequest } from "./fileStore";

jest.useFakeTimers();

/** Starts `count` downloads. `transfers` lists those that reached the file store, in order. */
async function startDownloads(count: number) {
  const transfers: (DownloadRequest & { fileName: string; finish: () => void })[] = [];
  const queue = createDownloadQueue({
    ...createMemoryFileStore(),
    downloadFile: (fileName, request) =>
      new Promise((resolve, reject) => {
        request.signal.addEventListener("abort", () => reject(new Error("aborted")));
        transfers.push({ ...request, fileName, finish: () => resolve({ uri: fileName, sizeBytes: 1 }) });
      }),
  });
  for (let index = 0; index < count; index += 1) {
    queue.download(`file-${index}`, async () => ({ url: "", headers: {} })).catch(() => undefined);
  }
  await jest.advanceTimersByTimeAsync(0);
  return { queue, transfers };
}

test("a slow download continues for as long as data arrives", async () => {
  const [transfer] = (await startDownloads(1)).transfers;

  for (let chunkIndex = 0; chunkIndex < 10; chunkIndex += 1) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    transfer!.onProgress();
  }

  expect(transfer!.signal.aborted).toBe(false);
});

test("a stalled download is aborted", async () => {
  const [transfer] = (await startDownloads(1)).transfers;

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(transfer!.signal.aborted).toBe(true);
});

test("time in the queue does not count as a stall", async () => {
  const { transfers } = await startDownloads(MAX_ACTIVE_DOWNLOADS + 1);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 1);

  expect(transfers[MAX_ACTIVE_DOWNLOADS]!.signal.aborted).toBe(false);
});

test("a free slot goes to the newest waiting download", async () => {
  const { transfers } = await startDownloads(MAX_ACTIVE_DOWNLOADS + 3);

  transfers[0]!.finish();
  await jest.advanceTimersByTimeAsync(0);

  expect(transfers.slice(MAX_ACTIVE_DOWNLOADS).map(({ fileName }) => fileName)).toEqual([
    `file-${MAX_ACTIVE_DOWNLOADS + 2}`,
  ]);
});

test("abortAll reaches waiting downloads too", async () => {
  const { queue, transfers } = await startDownloads(MAX_ACTIVE_DOWNLOADS + 1);

  queue.abortAll();
  await jest.advanceTimersByTimeAsync(0);

  expect(transfers.filter(({ signal }) => signal.aborted)).toHaveLength(MAX_ACTIVE_DOWNLOADS + 1);
});
