import { useNavigation } from "expo-router";
import { useState } from "react";

import type { PhotoResult } from "@/services/photos/preparePhoto";
import { setDraftPhoto } from "@/stores/draftStore";
import type { PhotoProblem } from "@/utils/photoValidation";

import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

interface PhotoImport {
  isImporting: boolean;
  problem: PhotoProblem | null;
  setProblem: (problem: PhotoProblem | null) => void;
  /** Makes the photo from `getPhoto` the draft's. A result of null means that the user canceled. */
  importPhoto: (getPhoto: () => Promise<PhotoResult | null>) => Promise<void>;
}

/** `fallbackProblem` is reported when `getPhoto` rejects. */
export function usePhotoImport(fallbackProblem: PhotoProblem, onImported: () => void): PhotoImport {
  const { files } = useServices();
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  const importPhoto = useExclusiveAction(async (getPhoto: () => Promise<PhotoResult | null>) => {
    setProblem(null);
    setIsImporting(true);
    const result = await getPhoto().catch(() => ({ problem: fallbackProblem }));
    setIsImporting(false);
    if (!result) return;
    if ("problem" in result) {
      setProblem(result.problem);
    } else if (navigation.isFocused()) {
      setDraftPhoto(result.photo);
      onImported();
    } else {
      // The user left while the photo was loading, and may have started another draft.
      await files.deleteFile(result.photo.fileName);
    }
  });

  return { isImporting, problem, setProblem, importPhoto };
}
