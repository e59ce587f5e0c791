import type { AxiosInstance } from "axios";

import { withStallTimeout } from "@/utils/withStallTimeout";

export interface UploadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export async function uploadForm<Result>(
  http: AxiosInstance,
  path: string,
  fields: Record<string, string | Blob>,
  { onProgress, signal }: UploadOptions = {},
): Promise<Result> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }

  const response = await withStallTimeout((stallSignal, reportProgress) =>
    http.postForm<Result>(path, form, {
      timeout: 0,
      signal: signal ? AbortSignal.any([signal, stallSignal]) : stallSignal,
      onUploadProgress: ({ progress = 0 }) => {
        reportProgress();
        onProgress?.(progress);
      },
    }),
  );
  return response.data;
}
