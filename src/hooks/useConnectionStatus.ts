import { type ConnectionStatus, useConnectionStore } from "@/stores/connectionStore";

/** `offline`: the phone has no network. `unreachable`: it has one, and the API does not answer. */
export function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore((connection) => connection.status);
}
