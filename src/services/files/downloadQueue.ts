import { withStallTimeout } from "@/utils/withStallTimeout";

import type { DownloadRequest, FileStore, LocalFile } from "./fileStore";

// Not above the systems' limits per host: a request in their own queue would look stalled.
export const MAX_ACTIVE_DOWNLOADS = 4;

type QueuedRequest = Pick<DownloadRequest, "url" | "headers">;

export interface DownloadQueue {
  /** `createRequest` runs when the download starts, so that its token has not expired in the queue. */
  download(fileName: string, createRequest: () => Promise<QueuedRequest>): Promise<LocalFile>;
  abortAll(): void;
}

/** Runs downloads newest first, which is what is on screen. One fails by timeout only if no data arrives. */
export function createDownloadQueue(files: FileStore): DownloadQueue {
  const controllers = new Set<AbortController>();
  const waiters: (() => void)[] = [];
  let activeCount = 0;

  async function acquireSlot(): Promise<void> {
    if (activeCount < MAX_ACTIVE_DOWNLOADS) {
      activeCount += 1;
    } else {
      await new Promise<void>((resolve) => waiters.push(resolve));
    }
  }

  function releaseSlot(): void {
    const resumeWaiter = waiters.pop();
    if (resumeWaiter) {
      resumeWaiter();
    } else {
      activeCount -= 1;
    }
  }

  return {
    async download(fileName, createRequest) {
      const controller = new AbortController();
      controllers.add(controller);
      await acquireSlot();
      try {
        const request = await createRequest();
        return await withStallTimeout((stallSignal, onProgress) => {
          stallSignal.addEventListener("abort", () => controller.abort());
          return files.downloadFile(fileName, { ...request, signal: controller.signal, onProgress });
        });
      } finally {
        controllers.delete(controller);
        releaseSlot();
      }
    },

    abortAll() {
      controllers.forEach((controller) => controller.abort());
    },
  };
}
