import type { DesignResponse, DesignOptions, Tool } from "@/types/api";
import type { DraftMask, DraftPhoto } from "@/types/draft";

interface DesignDraft {
  tool: Tool;
  photo: DraftPhoto;
  mask?: DraftMask | null;
  options?: DesignOptions;
}

/** For Edit options: the same photo, mask and choices. */
export function createDraftFromInputs(design: DesignResponse): DesignDraft {
  const { tool, options, sourcePhotoId, sourcePhotoKey, maskId, maskKey, width, height } = design;
  return {
    tool,
    options,
    photo: { kind: "stored", sourcePhotoId, storageKey: sourcePhotoKey, width, height },
    mask: maskId && maskKey ? { kind: "stored", maskId, storageKey: maskKey } : null,
  };
}

/** For Keep editing: the result becomes the photo for `tool`. */
export function createDraftFromResult(
  { id, resultKey, width, height }: DesignResponse,
  tool: Tool,
): DesignDraft {
  if (resultKey === null) throw new Error(`design ${id} has no resultKey`);
  return { tool, photo: { kind: "design", designId: id, storageKey: resultKey, width, height } };
}
