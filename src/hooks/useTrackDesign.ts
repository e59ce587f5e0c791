import { trackDesign } from "@/services/designs/designUpdates";
import type { DesignResponse } from "@/types/api";

import { useServices } from "./useServices";

/** Returns a function to call with a design that was just created, so that it is cached and watched. */
export function useTrackDesign(): (design: DesignResponse) => void {
  const services = useServices();
  return (design) => trackDesign(services, design);
}
