import { Camera } from "expo-camera";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { pickLibraryPhoto, preparePickerResult } from "@/services/photos/photoPicker";
import { setDraftPhoto } from "@/stores/draftStore";
import { takePendingPickerResult } from "@/stores/pendingPickerStore";
import type { DraftPhoto } from "@/types/draft";
import { playSelectionHaptic } from "@/utils/haptics";
import type { PhotoProblem } from "@/utils/photoValidation";

import { useExclusiveAction } from "./useExclusiveAction";
import { usePhotoImport } from "./usePhotoImport";
import { useServices } from "./useServices";

interface PhotoSource {
  /** True from the moment the picker opens, since a cloud photo downloads before the picker returns. */
  isPreparing: boolean;
  problem: PhotoProblem | null;
  openLibrary: () => Promise<void>;
  openCamera: () => Promise<void>;
  /** For examples and recent photos, which need no preparation. */
  choosePhoto: (photo: DraftPhoto) => void;
}

function openPreview(): void {
  router.navigate("/create/preview");
}

export function usePhotoSource(): PhotoSource {
  const { files } = useServices();
  const { isImporting, problem, setProblem, importPhoto } = usePhotoImport("unreadable", openPreview);

  const importPendingResult = useEffectEvent(() => {
    const result = takePendingPickerResult();
    if (result) void importPhoto(() => preparePickerResult(files, result));
  });
  useEffect(() => importPendingResult(), []);

  const openCamera = useExclusiveAction(async () => {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setProblem(granted ? null : "cameraDenied");
    if (granted) router.navigate("/create/camera");
  });

  function choosePhoto(photo: DraftPhoto): void {
    playSelectionHaptic();
    setProblem(null);
    setDraftPhoto(photo);
    openPreview();
  }

  return {
    isPreparing: isImporting,
    problem,
    openLibrary: () => importPhoto(() => pickLibraryPhoto(files)),
    openCamera,
    choosePhoto,
  };
}
