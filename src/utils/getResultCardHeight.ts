import { spacing } from "@/config/theme";
import { TOOLS } from "@/config/tools";
import type { DesignResponse } from "@/types/api";
import type { Size } from "@/types/draft";

const MAX_ASPECT_RATIO = 16 / 9;
const MAX_HEIGHT_FRACTION = 0.58;
const MIN_VISIBLE_WIDTH_FRACTION = 0.8;

/**
 * Returns the height of the Result's card. A wide photo is cropped at its sides for a larger card, except with a
 * mask, because the marked area may be at an edge. The full-screen viewer always shows the whole picture.
 */
export function getResultCardHeight({ tool, width, height }: DesignResponse, window: Size): number {
  const photoAspectRatio = width / height;
  const croppedAspectRatio = Math.min(
    photoAspectRatio,
    Math.max(1, photoAspectRatio * MIN_VISIBLE_WIDTH_FRACTION),
  );
  const aspectRatio = Math.min(
    TOOLS[tool].requiresMask ? photoAspectRatio : croppedAspectRatio,
    MAX_ASPECT_RATIO,
  );
  return Math.min((window.width - 2 * spacing.gutter) / aspectRatio, window.height * MAX_HEIGHT_FRACTION);
}
