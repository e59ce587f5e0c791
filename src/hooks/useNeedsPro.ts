import { useAccessLevel } from "./useAccount";

/** True when the user is known to lack PRO. While the account has not loaded, the server decides. */
export function useNeedsPro(): boolean {
  const accessLevel = useAccessLevel();
  return accessLevel !== "pro" && accessLevel !== "unknown";
}
