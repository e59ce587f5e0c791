import type { AppServices } from "@/services/appServices";
import { deleteSharedFiles } from "@/services/files/sharedFiles";
import {
  addIndexedDesigns,
  removeIndexedDesigns,
  setTrackedDesign,
  useDesignIndexStore,
} from "@/stores/designIndexStore";
import type { DesignResponse } from "@/types/api";
import { findUnusedStorageKeys } from "@/utils/designIndex";
import { selectLatestDesign } from "@/utils/designStatus";

export function getDesignQueryKey(designId: string | null): unknown[] {
  return ["design", designId];
}

/** Records a design from any source: a response, a poll or the WebSocket. Returns its latest state. */
export function recordDesign({ queryClient }: AppServices, received: DesignResponse): DesignResponse {
  const queryKey = getDesignQueryKey(received.id);
  const design = selectLatestDesign(queryClient.getQueryData<DesignResponse | null>(queryKey), received);
  queryClient.setQueryData(queryKey, design);
  if (design.status === "succeeded") addIndexedDesigns([design]);
  return design;
}

/** Watches `design` until it ends, on any screen and across restarts. */
export function trackDesign(services: AppServices, design: DesignResponse): void {
  recordDesign(services, design);
  setTrackedDesign(design.id);
}

/** Removes deleted designs from the phone, with the files that no other design shares. */
export function removeLocalDesigns({ pictures, files }: AppServices, designIds: string[]): void {
  if (designIds.length === 0) return;
  const removed = useDesignIndexStore.getState().designs.filter((design) => designIds.includes(design.id));
  removeIndexedDesigns(designIds);
  void pictures.deleteFiles(findUnusedStorageKeys(removed, useDesignIndexStore.getState().designs));
  void deleteSharedFiles(files);
}

/** For after the server has deleted the user's designs of every status. */
export function removeAllLocalDesigns(services: AppServices): void {
  const { designs, trackedDesignId } = useDesignIndexStore.getState();
  const designIds = designs.map((design) => design.id);
  removeLocalDesigns(services, trackedDesignId ? [...designIds, trackedDesignId] : designIds);
}
