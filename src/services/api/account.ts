import type { AxiosInstance } from "axios";

import type { Account } from "@/types/api";

export async function getAccount(http: AxiosInstance): Promise<Account> {
  return (await http.get<Account>("/account")).data;
}
