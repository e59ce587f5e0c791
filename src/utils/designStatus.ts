import type { Design } from "@/types/api";

const STATUS_RANKS: Record<Design["status"], number> = {
  queued: 0,
  running: 1,
  succeeded: 2,
  failed: 2,
  canceled: 2,
};

export function isInProgress({ status }: Design): boolean {
  return status === "queued" || status === "running";
}

/** A poll's response can arrive after a newer WebSocket message, and a status never moves back. */
export function selectLatestDesign(known: Design | null | undefined, received: Design): Design {
  return known && STATUS_RANKS[known.status] > STATUS_RANKS[received.status] ? known : received;
}
