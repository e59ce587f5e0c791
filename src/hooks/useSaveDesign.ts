import { t } from "i18next";
import { useState } from "react";

import type { AppServices } from "@/services/appServices";
import { writeSharedFile } from "@/services/files/sharedFiles";
import { readResultPicture } from "@/services/files/storedFiles";
import { showToast } from "@/stores/toastStore";
import type { DesignResponse } from "@/types/api";
import { playSuccessHaptic } from "@/utils/haptics";

import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

export type SaveStatus = "idle" | "saving" | "saved" | "denied" | "failed" | "pictureMissing";

async function saveResult(services: AppServices, design: DesignResponse): Promise<SaveStatus> {
  if (!(await services.photoLibrary.requestWritePermission())) return "denied";
  const picture = await readResultPicture(services, design).catch(() => null);
  if (!picture) return "pictureMissing";
  await services.photoLibrary.savePicture(await writeSharedFile(services.files, picture));
  return "saved";
}

export function useSaveDesign(design: DesignResponse): { save: () => void; status: SaveStatus } {
  const services = useServices();
  const [status, setStatus] = useState<SaveStatus>("idle");

  const save = useExclusiveAction(async () => {
    setStatus("saving");
    const outcome = await saveResult(services, design).catch(() => "failed" as const);
    setStatus(outcome);
    if (outcome === "saved") {
      playSuccessHaptic();
      showToast({ tone: "success", message: t("result.savedToast") });
    }
  });

  return { save, status };
}
