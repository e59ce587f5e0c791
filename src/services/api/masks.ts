import type { AxiosInstance } from "axios";

import type { Mask } from "@/types/api";

import { uploadForm } from "./uploadForm";

export function uploadMask(
  http: AxiosInstance,
  fields: { file: Blob; sourcePhotoId: string },
): Promise<Mask> {
  return uploadForm(http, "/masks", fields);
}
