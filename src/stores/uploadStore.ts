import { create } from "zustand";

/** The fraction sent of each photo that is being uploaded, by file name. */
export const useUploadStore = create<Record<string, number | undefined>>(() => ({}));

export function setUploadProgress(fileName: string, fraction: number | undefined): void {
  useUploadStore.setState({ [fileName]: fraction });
}
