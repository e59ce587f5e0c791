import { t } from "i18next";

import type { DesignResponse } from "@/types/api";

import { getOptionsSummary } from "./designLabels";

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;
const LETTERS = "ABCD";

export interface Panel {
  storageKey: string | null;
  /** Used when the phone cannot get the picture itself. */
  previewKey?: string | null;
  tag: string;
  caption?: string;
}

/** Several pictures of one photo, laid out as one picture to share. */
export interface Composition {
  heading: string;
  panels: Panel[];
  panelAspectRatio: number;
  columnCount: number;
}

function createComposition(heading: string, panels: Panel[], { width, height }: DesignResponse): Composition {
  const isStacked = panels.length <= 2 && width > height;
  return { heading, panels, panelAspectRatio: width / height, columnCount: isStacked ? 1 : 2 };
}

function createResultPanel({ resultKey, thumbnailKey }: DesignResponse, tag: string): Panel {
  return { storageKey: resultKey, previewKey: thumbnailKey, tag };
}

export function getVersionLetter(index: number): string {
  return LETTERS.charAt(index);
}

export function composeBeforeAfter(design: DesignResponse, beforeKey: string): Composition {
  const panels = [
    { storageKey: beforeKey, tag: t("common.before") },
    createResultPanel(design, t("common.after")),
  ];
  return createComposition(getOptionsSummary(design.options), panels, design);
}

/** Letters `versions` in order. Three leave a gap in the grid, which the photo of `design` fills. */
export function composeComparison(design: DesignResponse, versions: DesignResponse[]): Composition {
  const panels: Panel[] = versions.map((version, index) => ({
    ...createResultPanel(version, getVersionLetter(index)),
    caption: getOptionsSummary(version.options),
  }));
  if (panels.length === 3) {
    panels.push({ storageKey: design.sourcePhotoKey, tag: t("common.before") });
  }
  return createComposition(t("result.versions.question"), panels, design);
}

/** Adds `designId` unless the selection is full, or removes it. The order gives the letters. */
export function toggleComparedId(selectedIds: string[], designId: string): string[] {
  if (selectedIds.includes(designId)) return selectedIds.filter((id) => id !== designId);
  return selectedIds.length < MAX_COMPARED_COUNT ? [...selectedIds, designId] : selectedIds;
}
