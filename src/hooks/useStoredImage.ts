import { useQuery } from "@tanstack/react-query";

import { useSessionStore } from "@/stores/sessionStore";

import { useServices } from "./useServices";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface StoredImageState {
  uri: string | null;
  /** `unavailable`: the phone has no copy and the download failed. It is tried again automatically. */
  status: "loading" | "ready" | "unavailable";
}

/** Resolves a storage key of the server to a local file, through the picture cache. */
export function useStoredImage(storageKey: string | null): StoredImageState {
  const { pictures } = useServices();
  const userId = useSessionStore((session) => session.userId);
  const { data, errorUpdateCount } = useQuery({
    queryKey: ["picture", userId, storageKey],
    queryFn: () => (storageKey ? pictures.loadFile(storageKey) : null),
    enabled: userId !== null && storageKey !== null,
    networkMode: "always",
    refetchOnReconnect: true,
    // The system may purge a file at any time, so a URI is not kept for later.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.status === "error" &&
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** (state.errorUpdateCount - 1), MAX_RETRY_DELAY_MS),
  });

  if (data) return { uri: data.uri, status: "ready" };
  return { uri: null, status: errorUpdateCount > 0 ? "unavailable" : "loading" };
}
