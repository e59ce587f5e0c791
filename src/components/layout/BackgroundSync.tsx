import { useEffect } from "react";

import { useDesignAnnouncement } from "@/hooks/useDesignAnnouncement";
import { useDesignUpdates } from "@/hooks/useDesignUpdates";
import { useServices } from "@/hooks/useServices";
import { startConnectionMonitor } from "@/services/connectionMonitor";

/** Keeps the connection status and the user's designs current on every screen. */
export function BackgroundSync(): null {
  const { http } = useServices();
  useEffect(() => startConnectionMonitor(http), [http]);
  useDesignUpdates();
  useDesignAnnouncement();
  return null;
}
