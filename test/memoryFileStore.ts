import type { FileStore } from "@/services/files/fileStore";

export function createMemoryFileStore(): FileStore {
  const contents = new Map<string, Uint8Array>();

  async function findFile(fileName: string) {
    const content = contents.get(fileName);
    return content ? { uri: `file:///cache/${fileName}`, sizeBytes: content.length } : null;
  }

  async function writeFile(fileName: string, content: Uint8Array) {
    contents.set(fileName, content);
    return (await findFile(fileName))!;
  }

  return {
    findFile,
    writeFile,
    readFile: async (fileName) => contents.get(fileName)!,
    importFile: (fileName) => writeFile(fileName, new Uint8Array(1)),
    downloadFile: (fileName) => writeFile(fileName, new Uint8Array(1)),
    listFiles: async (namePrefix) =>
      [...contents]
        .filter(([fileName]) => fileName.startsWith(namePrefix))
        .map(([fileName, content]) => ({ fileName, sizeBytes: content.length })),
    deleteFile: async (fileName) => void contents.delete(fileName),
    deleteAllFiles: async () => contents.clear(),
    createFormPart: async () => new Blob([]),
  };
}
