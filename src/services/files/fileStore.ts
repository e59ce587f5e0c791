export type ImageMimeType = "image/jpeg" | "image/png";

export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

interface ListedFile {
  fileName: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: () => void;
}

/** The app's private files, in one flat directory that the system may purge. */
export interface FileStore {
  findFile(fileName: string): Promise<LocalFile | null>;
  readFile(fileName: string): Promise<Uint8Array>;
  writeFile(fileName: string, content: Uint8Array<ArrayBuffer>, mimeType: ImageMimeType): Promise<LocalFile>;
  /** Moves the temporary file at `sourceUri` into the store. */
  importFile(fileName: string, sourceUri: string): Promise<LocalFile>;
  /** Rejects for an error status or an interrupted transfer, and then leaves no file. */
  downloadFile(fileName: string, request: DownloadRequest): Promise<LocalFile>;
  listFiles(namePrefix: string): Promise<ListedFile[]>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Returns the value that this platform's FormData takes for the file. */
  createFormPart(fileName: string, mimeType: ImageMimeType): Promise<Blob>;
}
