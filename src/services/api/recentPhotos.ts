import type { AxiosInstance } from "axios";

import type { SourcePhoto } from "@/types/api";

export async function listRecentPhotos(http: AxiosInstance): Promise<SourcePhoto[]> {
  return (await http.get<{ items: SourcePhoto[] }>("/photos")).data.items;
}
