import type { AxiosInstance } from "axios";

import type { AccountResponse } from "@/types/api";

export async function getAccount(http: AxiosInstance): Promise<AccountResponse> {
  return (await http.get<AccountResponse>("/account")).data;
}

export async function deleteAccount(http: AxiosInstance): Promise<void> {
  await http.delete("/account");
}
