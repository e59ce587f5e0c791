import { focusManager, useQuery } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { getActiveDesign } from "@/services/api/designs";
import { openDesignSocket } from "@/services/designs/designSocket";
import { getDesignQueryKey, recordDesign, trackDesign } from "@/services/designs/designUpdates";
import { getFreshAccessToken } from "@/services/session/accessToken";
import { useDesignIndexStore } from "@/stores/designIndexStore";
import { useSessionStore } from "@/stores/sessionStore";

import { useConnectionStatus } from "./useConnectionStatus";
import { useServices } from "./useServices";

/** Finds the design that is running on the server, and receives status changes over the WebSocket. */
export function useDesignUpdates(): void {
  const services = useServices();
  const userId = useSessionStore((session) => session.userId);
  const isOnline = useConnectionStatus() === "online";
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useQuery({
    queryKey: ["activeDesign", userId],
    enabled: userId !== null,
    queryFn: async ({ signal }) => {
      const design = await getActiveDesign(services.http, signal);
      if (design) trackDesign(services, design);
      return design;
    },
  });

  useEffect(() => {
    if (userId === null || !isOnline || !isInForeground) return;
    return openDesignSocket({
      ...services,
      getAccessToken: () => getFreshAccessToken(services),
      onDesign: (design) => recordDesign(services, design),
      onReady: () => {
        const queryKey = getDesignQueryKey(useDesignIndexStore.getState().trackedDesignId);
        void services.queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
      },
    });
  }, [services, userId, isOnline, isInForeground]);
}
