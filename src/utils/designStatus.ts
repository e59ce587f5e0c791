import type { DesignResponse } from "@/types/api";

const STATUS_RANKS: Record<DesignResponse["status"], number> = {
  queued: 0,
  running: 1,
  succeeded: 2,
  failed: 2,
  canceled: 2,
};

export function isInProgress({ status }: DesignResponse): boolean {
  return status === "queued" || status === "running";
}

/** A poll's response can arrive after a newer WebSocket message, and a status never moves back. */
export function selectLatestDesign(
  known: DesignResponse | null | undefined,
  received: DesignResponse,
): DesignResponse {
  return known && STATUS_RANKS[known.status] > STATUS_RANKS[received.status] ? known : received;
}
