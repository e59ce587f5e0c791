import type { AxiosInstance } from "axios";

import { withStallTimeout } from "@/utils/withStallTimeout";

export type ProgressListener = (fraction: number) => void;

export async function uploadForm<Result>(
  http: AxiosInstance,
  path: string,
  fields: Record<string, string | Blob>,
  onProgress?: ProgressListener,
): Promise<Result> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }

  const response = await withStallTimeout((signal, reportProgress) =>
    http.postForm<Result>(path, form, {
      timeout: 0,
      signal,
      onUploadProgress: ({ progress = 0 }) => {
        reportProgress();
        onProgress?.(progress);
      },
    }),
  );
  return response.data;
}
