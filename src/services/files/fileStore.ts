export type ImageMimeType = "image/jpeg" | "image/png";

export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

/** The app's private files, in one flat directory that the system may purge. */
export interface FileStore {
  findFile(fileName: string): Promise<LocalFile | null>;
  readFile(fileName: string): Promise<Uint8Array>;
  writeFile(fileName: string, content: Uint8Array<ArrayBuffer>, mimeType: ImageMimeType): Promise<LocalFile>;
  /** Moves the temporary file at `sourceUri` into the store. */
  importFile(fileName: string, sourceUri: string): Promise<LocalFile>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Returns the value that this platform's FormData takes for the file. */
  createFormPart(fileName: string, mimeType: ImageMimeType): Promise<Blob>;
}
