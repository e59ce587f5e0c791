import type { AxiosInstance } from "axios";

import type {
  ActiveDesignResponse,
  DesignPageResponse,
  DesignRequest,
  DesignResponse,
  ReportRequest,
} from "@/types/api";

interface ListDesignsParameters {
  cursor?: string | null;
  limit: number;
  sourcePhotoId?: string;
}

function getDesignPath(designId: string): string {
  return `/designs/${encodeURIComponent(designId)}`;
}

export async function createDesign(http: AxiosInstance, request: DesignRequest): Promise<DesignResponse> {
  return (await http.post<DesignResponse>("/designs", request)).data;
}

export async function getDesign(
  http: AxiosInstance,
  designId: string,
  signal: AbortSignal,
): Promise<DesignResponse> {
  return (await http.get<DesignResponse>(getDesignPath(designId), { signal })).data;
}

export async function getActiveDesign(
  http: AxiosInstance,
  signal: AbortSignal,
): Promise<DesignResponse | null> {
  return (await http.get<ActiveDesignResponse>("/designs/active", { signal })).data.design;
}

export async function listDesigns(
  http: AxiosInstance,
  params: ListDesignsParameters,
  signal?: AbortSignal,
): Promise<DesignPageResponse> {
  return (await http.get<DesignPageResponse>("/designs", { params, signal })).data;
}

export async function cancelDesign(http: AxiosInstance, designId: string): Promise<DesignResponse> {
  return (await http.post<DesignResponse>(`${getDesignPath(designId)}/cancel`)).data;
}

export async function regenerateDesign(
  http: AxiosInstance,
  designId: string,
  idempotencyKey: string,
): Promise<DesignResponse> {
  return (await http.post<DesignResponse>(`${getDesignPath(designId)}/regenerate`, { idempotencyKey })).data;
}

export async function reportDesign(
  http: AxiosInstance,
  designId: string,
  report: ReportRequest,
): Promise<void> {
  await http.post(`${getDesignPath(designId)}/report`, report);
}

export async function deleteDesign(http: AxiosInstance, designId: string): Promise<void> {
  await http.delete(getDesignPath(designId));
}

export async function deleteAllDesigns(http: AxiosInstance): Promise<void> {
  await http.delete("/designs");
}
