import { useSessionStore } from "@/stores/sessionStore";

import { CACHE_FILE_PREFIX, type CacheUsage, loadUsage, recordUse, saveUsage } from "./cacheUsage";
import { createDownloadQueue } from "./downloadQueue";
import type { FileStore } from "./fileStore";

const MAX_CACHE_BYTES = 200 * 1024 * 1024;

export interface StoredFile {
  /** The file's name in the FileStore. */
  fileName: string;
  uri: string;
}

/** The phone's copies of the server's files, by storage key. */
export interface PictureCache {
  /** Downloads the file unless the phone has it. */
  loadFile(storageKey: string): Promise<StoredFile>;
  /** Caches a picture that the phone has under another name. If `readContent` rejects, the file is downloaded. */
  seedFile(storageKey: string, readContent: () => Promise<Uint8Array>): void;
  deleteFiles(storageKeys: string[]): Promise<void>;
  /** Aborts the downloads and discards the usage order, when a session ends. */
  reset(): void;
}

interface PictureCacheOptions {
  files: FileStore;
  apiUrl: string;
  getAccessToken: () => Promise<string | null>;
  maxSizeBytes?: number;
}

function getFileName(storageKey: string): string {
  const { userId } = useSessionStore.getState();
  return `${CACHE_FILE_PREFIX}${userId}-${storageKey.replaceAll("/", "_")}`;
}

export function createPictureCache({
  files,
  apiUrl,
  getAccessToken,
  maxSizeBytes = MAX_CACHE_BYTES,
}: PictureCacheOptions): PictureCache {
  const downloads = createDownloadQueue(files);
  const pendingLoads = new Map<string, Promise<StoredFile>>();
  let usagePromise: Promise<CacheUsage> | null = null;

  function getUsage(): Promise<CacheUsage> {
    return (usagePromise ??= loadUsage(files));
  }

  async function findOrDownload(fileName: string, storageKey: string): Promise<StoredFile> {
    const usage = await getUsage();
    const { uri, sizeBytes } =
      (await files.findFile(fileName)) ??
      (await downloads.download(fileName, async () => ({
        url: `${apiUrl}/files/${storageKey}`,
        headers: { Authorization: `Bearer ${await getAccessToken()}` },
      })));
    await Promise.all(recordUse(usage, fileName, sizeBytes, maxSizeBytes).map(files.deleteFile));
    // The picture is usable even if the phone is too full to store the order.
    saveUsage(usage).catch(() => undefined);
    return { fileName, uri };
  }

  function shareLoad(fileName: string, startLoad: () => Promise<StoredFile>): Promise<StoredFile> {
    const load = pendingLoads.get(fileName) ?? startLoad().finally(() => pendingLoads.delete(fileName));
    pendingLoads.set(fileName, load);
    return load;
  }

  async function writeMissingFile(fileName: string, readContent: () => Promise<Uint8Array>): Promise<void> {
    if (await files.findFile(fileName)) return;
    const mimeType = fileName.endsWith(".png") ? "image/png" : "image/jpeg";
    await files.writeFile(fileName, new Uint8Array(await readContent()), mimeType);
  }

  return {
    loadFile(storageKey) {
      const fileName = getFileName(storageKey);
      return shareLoad(fileName, () => findOrDownload(fileName, storageKey));
    },

    seedFile(storageKey, readContent) {
      const fileName = getFileName(storageKey);
      shareLoad(fileName, async () => {
        // A failed write may have left part of the file.
        await writeMissingFile(fileName, readContent).catch(() => files.deleteFile(fileName));
        return findOrDownload(fileName, storageKey);
      }).catch(() => undefined);
    },

    async deleteFiles(storageKeys) {
      const fileNames = storageKeys.map(getFileName);
      const usage = await getUsage();
      await Promise.all(
        fileNames.map(async (fileName) => {
          // A download in progress would bring the file back.
          await pendingLoads.get(fileName)?.catch(() => undefined);
          usage.delete(fileName);
          await files.deleteFile(fileName);
        }),
      );
    },

    reset() {
      downloads.abortAll();
      usagePromise = null;
    },
  };
}
