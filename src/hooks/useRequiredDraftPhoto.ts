import { router, useFocusEffect } from "expo-router";
import { t } from "i18next";
import { useCallback, useState } from "react";

import { dropPurgedDraftFiles } from "@/services/draftFiles";
import type { FileStore } from "@/services/files/fileStore";
import { useDraftNumberStore, useDraftStore } from "@/stores/draftStore";
import { showToast } from "@/stores/toastStore";
import type { DraftPhoto } from "@/types/draft";

import { useAppResume } from "./useAppResume";
import { useServices } from "./useServices";

async function checkDraftFiles(files: FileStore): Promise<void> {
  const purgedPart = await dropPurgedDraftFiles(files);
  if (purgedPart) showToast({ tone: "error", message: t(`photo.purged.${purgedPart}`) });
}

/**
 * Returns the draft's photo. A focused screen without one, or whose file was purged, leaves for Photo Source.
 * A screen whose draft was replaced, from a Result opened above it, leaves for the tabs.
 */
export function useRequiredDraftPhoto(): DraftPhoto | null {
  const { files } = useServices();
  const photo = useDraftStore((draft) => draft.photo);
  const { draftNumber } = useDraftNumberStore();
  const [initialDraftNumber] = useState(draftNumber);
  const isReplaced = draftNumber !== initialDraftNumber;

  useAppResume(() => checkDraftFiles(files));
  useFocusEffect(
    useCallback(() => {
      if (isReplaced) {
        router.dismissAll();
      } else if (photo) {
        void checkDraftFiles(files);
      } else {
        router.dismissTo("/create/source");
      }
    }, [files, isReplaced, photo]),
  );

  return isReplaced ? null : photo;
}
