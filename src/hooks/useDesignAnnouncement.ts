import { router } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";

import { untrackDesign, useDesignIndexStore } from "@/stores/designIndexStore";
import { showToast } from "@/stores/toastStore";
import type { DesignResponse } from "@/types/api";
import { isInProgress } from "@/utils/designStatus";

import { useDesign } from "./useDesign";

// A screen that shows the outcome untracks the design within this time, which prevents the toast.
const ANNOUNCEMENT_DELAY_MS = 1_000;

function announceOutcome({ id, status }: DesignResponse): void {
  if (status === "succeeded") {
    showToast({
      tone: "success",
      message: t("generation.toast.succeeded"),
      action: { label: t("generation.toast.view"), onPress: () => router.navigate(`/result/${id}`) },
    });
  } else if (status === "failed") {
    showToast({
      tone: "error",
      message: t("generation.toast.failed"),
      action: { label: t("generation.toast.details"), onPress: () => router.navigate(`/generating/${id}`) },
    });
  }
}

/** Polls the tracked design, and announces its outcome with a toast unless a screen has shown it. */
export function useDesignAnnouncement(): void {
  const designId = useDesignIndexStore((index) => index.trackedDesignId);
  const { design } = useDesign(designId);

  useEffect(() => {
    if (designId === null || design === undefined || (design && isInProgress(design))) return;
    const timer = setTimeout(() => {
      untrackDesign(designId);
      if (design) announceOutcome(design);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [designId, design]);
}
