import { router, useIsFocused, useNavigation, usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { saveDraftMask } from "@/services/draftMask";
import { showToast } from "@/stores/toastStore";
import type { MaskRaster } from "@/types/mask";

import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

interface MaskExit {
  isSaving: boolean;
  saveAndContinue: () => Promise<void>;
  isDiscardSheetOpen: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Handles Continue, which saves `raster`, and back navigation, which needs confirmation if `raster` is unsaved. */
export function useMaskExit(raster: MaskRaster, savedRaster: MaskRaster | undefined): MaskExit {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isSaving, setIsSaving] = useState(false);
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);

  const hasUnsavedChanges = raster !== savedRaster && raster.markedPixelCount > 0 && !isDiscarded;
  const allowExit = usePreventRemove(isFocused && hasUnsavedChanges, setBlockedExit);

  function openOptions(): void {
    if (navigation.getState()?.routes.at(-2)?.name === "create/options") {
      allowExit();
      router.back();
    } else {
      router.navigate("/create/options");
    }
  }

  const saveAndContinue = useExclusiveAction(async () => {
    setIsSaving(true);
    try {
      if (raster !== savedRaster) await saveDraftMask(services, raster);
      if (navigation.isFocused()) openOptions();
    } catch {
      showToast({ tone: "error", message: t("mask.saveFailed") });
    }
    setIsSaving(false);
  });

  function confirmDiscard(): void {
    setIsDiscarded(true);
    setBlockedExit(null);
    blockedExit?.repeat();
  }

  return {
    isSaving,
    saveAndContinue,
    isDiscardSheetOpen: blockedExit !== null,
    confirmDiscard,
    cancelDiscard: () => setBlockedExit(null),
  };
}
