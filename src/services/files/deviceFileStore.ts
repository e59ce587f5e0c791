import { Directory, File, Paths } from "expo-file-system";

import type { FileStore, LocalFile } from "./fileStore";

function getDirectory(): Directory {
  const directory = new Directory(Paths.cache, "pictures-v1");
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

function describeFile(file: File): LocalFile {
  return { uri: file.uri, sizeBytes: file.size };
}

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export const deviceFileStore: FileStore = {
  async findFile(fileName) {
    const file = getFile(fileName);
    return file.exists ? describeFile(file) : null;
  },

  async readFile(fileName) {
    return getFile(fileName).bytes();
  },

  async writeFile(fileName, content) {
    const file = getFile(fileName);
    await file.write(content);
    return describeFile(file);
  },

  async importFile(fileName, sourceUri) {
    const file = getFile(fileName);
    await new File(sourceUri).move(file, { overwrite: true });
    return describeFile(file);
  },

  async downloadFile(fileName, { url, ...options }) {
    // Android streams into the target, so the file gets its name only when it is complete.
    const partialName = `${fileName}.partial`;
    try {
      const partialFile = await File.downloadFileAsync(url, getFile(partialName), {
        ...options,
        idempotent: true,
      });
      return await deviceFileStore.importFile(fileName, partialFile.uri);
    } finally {
      deleteIfPresent(getFile(partialName));
    }
  },

  async listFiles(namePrefix) {
    return getDirectory()
      .list()
      .filter((entry): entry is File => entry instanceof File && entry.name.startsWith(namePrefix))
      .map((file) => ({ fileName: file.name, sizeBytes: file.size }));
  },

  async deleteFile(fileName) {
    deleteIfPresent(getFile(fileName));
  },

  async deleteAllFiles() {
    getDirectory().delete();
  },

  async createFormPart(fileName, mimeType) {
    // React Native's XMLHttpRequest streams a file from this shape, which the DOM types do not describe.
    return { uri: getFile(fileName).uri, name: fileName, type: mimeType } as unknown as Blob;
  },
};
