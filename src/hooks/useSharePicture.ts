import { useState } from "react";

import { type Picture, writeSharedFile } from "@/services/files/sharedFiles";
import { PictureMissingError } from "@/services/files/storedFiles";

import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

export type ShareStatus = "idle" | "sharing" | "failed" | "pictureMissing";

interface PictureSharing {
  share: (getPicture: () => Promise<Picture>) => Promise<void>;
  status: ShareStatus;
}

/** Opens the system's share sheet with a local file. `onShared` runs after that sheet has closed. */
export function useSharePicture(onShared?: () => void): PictureSharing {
  const { files, shareSheet } = useServices();
  const [status, setStatus] = useState<ShareStatus>("idle");

  const share = useExclusiveAction(async (getPicture: () => Promise<Picture>) => {
    setStatus("sharing");
    try {
      const picture = await getPicture();
      await shareSheet.shareFile(await writeSharedFile(files, picture), picture.mimeType);
      setStatus("idle");
      onShared?.();
    } catch (error) {
      setStatus(error instanceof PictureMissingError ? "pictureMissing" : "failed");
    }
  });

  return { share, status };
}
