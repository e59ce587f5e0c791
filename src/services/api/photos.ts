import type { AxiosInstance } from "axios";

import type { ExampleKey, SourcePhotoListResponse, SourcePhotoResponse } from "@/types/api";

import { type ProgressListener, uploadForm } from "./uploadForm";

export function uploadPhoto(
  http: AxiosInstance,
  fields: { file: Blob; origin: "library" | "camera" },
  onProgress: ProgressListener,
): Promise<SourcePhotoResponse> {
  return uploadForm(http, "/photos", fields, onProgress);
}

export async function createPhotoFromExample(
  http: AxiosInstance,
  exampleKey: ExampleKey,
): Promise<SourcePhotoResponse> {
  return (await http.post<SourcePhotoResponse>("/photos/from-example", { exampleKey })).data;
}

export async function createPhotoFromDesign(
  http: AxiosInstance,
  designId: string,
): Promise<SourcePhotoResponse> {
  return (await http.post<SourcePhotoResponse>("/photos/from-design", { designId })).data;
}

export async function listRecentPhotos(http: AxiosInstance): Promise<SourcePhotoResponse[]> {
  return (await http.get<SourcePhotoListResponse>("/photos")).data.items;
}
