import type { AxiosInstance } from "axios";

export const HEALTH_PATH = "/health";

export async function checkHealth(http: AxiosInstance): Promise<void> {
  await http.get(HEALTH_PATH);
}
