import { t } from "i18next";

import { PAINT_COLORS } from "@/config/paintColors";
import type { OptionName } from "@/config/tools";
import type { DesignOptions, Tool } from "@/types/api";

import { getKeys } from "./getKeys";

/** Returns the swatch name of `colorHex`, or undefined for a color that the user typed. */
export function findPaintColorName(colorHex: string): string | undefined {
  const colorId = getKeys(PAINT_COLORS).find((id) => PAINT_COLORS[id] === colorHex);
  return colorId && t(`catalog.paintColors.${colorId}`);
}

/** Returns the user-facing text of each option that is set. */
export function getOptionLabels(options: DesignOptions): Record<OptionName, string | null | undefined> {
  const { roomType, style, palette, colorHex, finish, replacementText } = options;
  return {
    roomType: roomType && t(`catalog.roomTypes.${roomType}`),
    style: style && t(`catalog.styles.${style}`),
    palette: palette && t(`catalog.palettes.${palette}`),
    colorHex: colorHex && (findPaintColorName(colorHex) ?? colorHex),
    finish: finish && t(`catalog.finishes.${finish}`),
    replacementText,
  };
}

/** Names a design by its style, its color or its replacement: "Japandi", "Navy". */
export function getDesignTitle({ tool, options }: { tool: Tool; options: DesignOptions }): string {
  const labels = getOptionLabels(options);
  return labels.style ?? labels.colorHex ?? labels.replacementText ?? t(`catalog.tools.${tool}.name`);
}

/** Lists every chosen option: "Bedroom · Japandi · Sage". */
export function getOptionsSummary(options: DesignOptions): string {
  return Object.values(getOptionLabels(options)).filter(Boolean).join(" · ");
}
