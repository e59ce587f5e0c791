import type { AxiosInstance } from "axios";

import type { ExampleKey, SourcePhotoListResponse, SourcePhotoResponse } from "@/types/api";

import { uploadForm, type UploadOptions } from "./uploadForm";

export function uploadPhoto(
  http: AxiosInstance,
  fields: { file: Blob; origin: "library" | "camera" },
  options?: UploadOptions,
): Promise<SourcePhotoResponse> {
  return uploadForm(http, "/photos", fields, options);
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
