import type { AxiosInstance } from "axios";

import type { CreateDesignRequest, Design } from "@/types/api";

export async function createDesign(http: AxiosInstance, request: CreateDesignRequest): Promise<Design> {
  return (await http.post<Design>("/designs", request)).data;
}
