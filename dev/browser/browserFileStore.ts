import type { FileStore, LocalFile } from "@/services/files/fileStore";
import axios from "axios";

const CACHE_NAME = "pictures-v1";

const objectUrls = new Map<string, string>();

async function findBlob(fileName: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(`/${fileName}`))?.blob();
}

async function getBlob(fileName: string): Promise<Blob> {
  const blob = await findBlob(fileName);
  if (!blob) {
    throw new Error(`file ${fileName} does not exist`);
  }
  return blob;
}

function describeBlob(fileName: string, blob: Blob): LocalFile {
  const uri = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
  objectUrls.set(fileName, uri);
  return { uri, sizeBytes: blob.size };
}

async function storeBlob(fileName: string, blob: Blob): Promise<LocalFile> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${fileName}`, new Response(blob));
  objectUrls.delete(fileName);
  return describeBlob(fileName, blob);
}

/** Keeps files in Cache Storage, so that they survive a reload as a phone's files survive a restart. */
export const browserFileStore: FileStore = {
  async findFile(fileName) {
    const blob = await findBlob(fileName);
    return blob ? describeBlob(fileName, blob) : null;
  },

  async readFile(fileName) {
    return new Uint8Array(await (await getBlob(fileName)).arrayBuffer());
  },

  writeFile: (fileName, content, mimeType) => storeBlob(fileName, new Blob([content], { type: mimeType })),

  async importFile(fileName, sourceUri) {
    return storeBlob(fileName, await (await fetch(sourceUri)).blob());
  },

  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: "blob",
      onDownloadProgress: onProgress,
    });
    return storeBlob(fileName, response.data);
  },

  async listFiles(namePrefix) {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    const fileNames = requests.map((request) => new URL(request.url).pathname.slice(1));
    return Promise.all(
      fileNames
        .filter((fileName) => fileName.startsWith(namePrefix))
        .map(async (fileName) => ({ fileName, sizeBytes: (await findBlob(fileName))?.size ?? 0 })),
    );
  },

  async deleteFile(fileName) {
    await (await caches.open(CACHE_NAME)).delete(`/${fileName}`);
    objectUrls.delete(fileName);
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
    objectUrls.clear();
  },

  createFormPart: getBlob,
};
