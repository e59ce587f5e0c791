import { useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { loadNextIndexPage, syncDesignIndex } from "@/services/designs/indexSync";
import { useDesignIndexStore } from "@/stores/designIndexStore";
import { useSessionStore } from "@/stores/sessionStore";
import type { DesignResponse } from "@/types/api";

import { useConnectionStatus } from "./useConnectionStatus";
import { useServices } from "./useServices";

export type RecentsState = "signedOut" | "loading" | "loadFailed" | "empty" | "filled";

export interface Recents {
  state: RecentsState;
  designs: DesignResponse[];
  hasSyncFailed: boolean;
  refresh: () => void;
  isRefreshing: boolean;
  loadMore: () => void;
  isLoadingMore: boolean;
}

/** Returns the indexed designs at once, and syncs them whenever Recents comes to the front or reconnects. */
export function useRecents(): Recents {
  const services = useServices();
  const userId = useSessionStore((session) => session.userId);
  const designs = useDesignIndexStore((index) => index.designs);
  const hasNextPage = useDesignIndexStore((index) => index.nextCursor !== null);
  const isOnline = useConnectionStatus() === "online";
  const isFocused = useIsFocused();

  const sync = useQuery({
    queryKey: ["recents", userId],
    enabled: userId !== null && isFocused,
    networkMode: "always",
    refetchOnReconnect: true,
    queryFn: async ({ signal }) => {
      await syncDesignIndex(services, signal);
      return null;
    },
  });
  const nextPage = useMutation({ mutationFn: () => loadNextIndexPage(services) });
  // Apart from `sync`, so that only a pull shows the refresh indicator.
  const refresh = useMutation({ mutationFn: () => sync.refetch(), onMutate: nextPage.reset });

  function getState(): RecentsState {
    if (userId === null) return "signedOut";
    if (designs.length > 0) return "filled";
    if (sync.isSuccess) return "empty";
    return sync.isError || !isOnline ? "loadFailed" : "loading";
  }

  return {
    state: getState(),
    designs,
    hasSyncFailed: isOnline && !sync.isFetching && (sync.isError || nextPage.isError),
    refresh: () => refresh.mutate(),
    isRefreshing: refresh.isPending,
    loadMore: () => {
      if (hasNextPage && isOnline && !nextPage.isPending) nextPage.mutate();
    },
    isLoadingMore: nextPage.isPending,
  };
}
