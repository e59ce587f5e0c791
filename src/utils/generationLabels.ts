import { t } from "i18next";

import type { DesignResponse } from "@/types/api";

import { getOptionLabels } from "./designLabels";

/** Names the job: "Redesigning your bedroom". */
export function getGenerationTitle({ tool, options }: DesignResponse): string {
  const { roomType, colorHex } = options;
  return t(`generation.titles.${tool}`, {
    room: t(`generation.rooms.${roomType ?? "living_room"}`),
    color: colorHex && getOptionLabels(options).colorHex,
  });
}
