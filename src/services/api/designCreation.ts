import type { AxiosInstance } from "axios";

import type { DesignRequest, DesignResponse } from "@/types/api";

export async function createDesign(http: AxiosInstance, request: DesignRequest): Promise<DesignResponse> {
  return (await http.post<DesignResponse>("/designs", request)).data;
}
