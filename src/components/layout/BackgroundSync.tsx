import { useEffect } from "react";

import { useDesignAnnouncement } from "@/hooks/useDesignAnnouncement";
import { useDesignUpdates } from "@/hooks/useDesignUpdates";
import { useDismissOnSessionEnd } from "@/hooks/useDismissOnSessionEnd";
import { useStoreChanges } from "@/hooks/usePurchaseSync";
import { useServices } from "@/hooks/useServices";
import { startConnectionMonitor } from "@/services/connectionMonitor";

/** Keeps the connection status and the user's designs and subscription current on every screen. */
export function BackgroundSync(): null {
  const { http } = useServices();
  useEffect(() => startConnectionMonitor(http), [http]);
  useDesignUpdates();
  useDesignAnnouncement();
  useStoreChanges();
  useDismissOnSessionEnd();
  return null;
}
