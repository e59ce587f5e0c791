import { useSessionStore } from "@/stores/sessionStore";

import { CACHE_FILE_PREFIX, type CacheLedger, loadLedger, recordUse, saveLedger } from "./cacheLedger";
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
  deleteFiles(storageKeys: string[]): Promise<void>;
  /** Aborts the downloads and forgets the usage order, when a session ends. */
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
  let ledgerPromise: Promise<CacheLedger> | null = null;

  function getLedger(): Promise<CacheLedger> {
    return (ledgerPromise ??= loadLedger(files));
  }

  async function findOrDownload(fileName: string, storageKey: string): Promise<StoredFile> {
    const ledger = await getLedger();
    const { uri, sizeBytes } =
      (await files.findFile(fileName)) ??
      (await downloads.download(fileName, async () => ({
        url: `${apiUrl}/files/${storageKey}`,
        headers: { Authorization: `Bearer ${await getAccessToken()}` },
      })));
    await Promise.all(recordUse(ledger, fileName, sizeBytes, maxSizeBytes).map(files.deleteFile));
    // The picture is usable even if the phone is too full to store the order.
    saveLedger(ledger).catch(() => undefined);
    return { fileName, uri };
  }

  return {
    loadFile(storageKey) {
      const fileName = getFileName(storageKey);
      const load =
        pendingLoads.get(fileName) ??
        findOrDownload(fileName, storageKey).finally(() => pendingLoads.delete(fileName));
      pendingLoads.set(fileName, load);
      return load;
    },

    async deleteFiles(storageKeys) {
      const fileNames = storageKeys.map(getFileName);
      const ledger = await getLedger();
      await Promise.all(
        fileNames.map(async (fileName) => {
          // A download in progress would bring the file back.
          await pendingLoads.get(fileName)?.catch(() => undefined);
          ledger.delete(fileName);
          await files.deleteFile(fileName);
        }),
      );
    },

    reset() {
      downloads.abortAll();
      ledgerPromise = null;
    },
  };
}
