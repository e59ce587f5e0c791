import { startDraft } from "@/stores/draftStore";
import type { Tool } from "@/types/api";
import type { DraftPhoto } from "@/types/draft";

import { createTestServices } from "./testServices";

export const FILE_PHOTO = {
  kind: "file",
  origin: "library",
  fileName: "photo.jpg",
  width: 1200,
  height: 900,
} satisfies DraftPhoto;

/** Starts a draft of `tool` with a library photo, and returns the test services whose file store holds it. */
export async function startFileDraft(tool: Tool) {
  const context = createTestServices();
  await context.services.files.writeFile(FILE_PHOTO.fileName, Uint8Array.of(1), "image/jpeg");
  startDraft({ tool, photo: FILE_PHOTO });
  return context;
}
