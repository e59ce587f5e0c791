import type { AxiosInstance } from "axios";

import type { MaskResponse } from "@/types/api";

import { uploadForm } from "./uploadForm";

export function uploadMask(
  http: AxiosInstance,
  fields: { file: Blob; sourcePhotoId: string },
): Promise<MaskResponse> {
  return uploadForm(http, "/masks", fields);
}
