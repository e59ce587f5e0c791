import type { AxiosInstance } from "axios";

import type { ExampleKey, SourcePhoto } from "@/types/api";

import { type ProgressListener, uploadForm } from "./uploadForm";

export function uploadPhoto(
  http: AxiosInstance,
  fields: { file: Blob; origin: "library" | "camera" },
  onProgress: ProgressListener,
): Promise<SourcePhoto> {
  return uploadForm(http, "/photos", fields, onProgress);
}

export async function createPhotoFromExample(
  http: AxiosInstance,
  exampleKey: ExampleKey,
): Promise<SourcePhoto> {
  return (await http.post<SourcePhoto>("/photos/from-example", { exampleKey })).data;
}

export async function createPhotoFromDesign(http: AxiosInstance, designId: string): Promise<SourcePhoto> {
  return (await http.post<SourcePhoto>("/photos/from-design", { designId })).data;
}
