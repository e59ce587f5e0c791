import { randomUUID } from "expo-crypto";

import { clearDraftMask, clearDraftPhoto, type Draft, useDraftStore } from "@/stores/draftStore";
import type { DraftMask, DraftPhoto } from "@/types/draft";

import type { FileStore } from "./files/fileStore";

/** Every name is new, so no cache keyed by name or URI can show an earlier file. */
export function createDraftFileName(extension: "jpg" | "png"): string {
  return `draft-${randomUUID()}.${extension}`;
}

function getFileNames({ photo, mask }: Draft): string[] {
  return [photo, mask].flatMap((part) => (part?.kind === "file" ? [part.fileName] : []));
}

/** Deletes each file as soon as the draft stops referring to it. Returns the function that unsubscribes. */
export function subscribeToDraftFileCleanup(files: FileStore): () => void {
  return useDraftStore.subscribe((draft, previousDraft) => {
    const usedFileNames = getFileNames(draft);
    for (const fileName of getFileNames(previousDraft)) {
      if (!usedFileNames.includes(fileName)) void files.deleteFile(fileName);
    }
  });
}

async function isPurged(files: FileStore, part: DraftPhoto | DraftMask | null): Promise<boolean> {
  return part?.kind === "file" && (await files.findFile(part.fileName)) === null;
}

/** Removes the draft's photo or mask if the system has purged its file, and returns which of them it removed. */
export async function dropPurgedDraftFiles(files: FileStore): Promise<"photo" | "mask" | null> {
  const { photo, mask } = useDraftStore.getState();
  if ((await isPurged(files, photo)) && useDraftStore.getState().photo === photo) {
    clearDraftPhoto();
    return "photo";
  }
  if ((await isPurged(files, mask)) && useDraftStore.getState().mask === mask) {
    clearDraftMask();
    return "mask";
  }
  return null;
}
