import type { FileStore, LocalFile } from "@/services/files/fileStore";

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
