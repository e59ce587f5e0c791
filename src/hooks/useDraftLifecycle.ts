import { getPendingResultAsync } from "expo-image-picker";
import { router } from "expo-router";
import { useEffect } from "react";

import { subscribeToDraftFileCleanup } from "@/services/draftFiles";
import { setPendingPickerResult } from "@/stores/pendingPickerStore";

import { useServices } from "./useServices";

/** Android may end the app while the picker is open, and then delivers the result to the next start. */
async function resumeInterruptedPicker(): Promise<void> {
  const result = await getPendingResultAsync();
  if (!result) return;
  setPendingPickerResult(result);
  router.navigate("/create/source");
}

/** Call once, from a layout that stays mounted. */
export function useDraftLifecycle(): void {
  const { files } = useServices();

  useEffect(() => subscribeToDraftFileCleanup(files), [files]);

  useEffect(() => {
    void resumeInterruptedPicker();
  }, []);
}
