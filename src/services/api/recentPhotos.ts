import type { AxiosInstance } from "axios";

import type { SourcePhotoListResponse, SourcePhotoResponse } from "@/types/api";

export async function listRecentPhotos(http: AxiosInstance): Promise<SourcePhotoResponse[]> {
  return (await http.get<SourcePhotoListResponse>("/photos")).data.items;
}
