import type { DesignOptions, ExteriorStyle, GardenStyle, InteriorStyle, Tool } from "@/types/api";
import type { IconName } from "@/types/icon";

import { EXTERIOR_STYLE_IMAGES, GARDEN_STYLE_IMAGES, INTERIOR_STYLE_IMAGES } from "./styleImages";

export type OptionName = keyof DesignOptions;
type Style = InteriorStyle | ExteriorStyle | GardenStyle;

export interface ToolDefinition {
  icon: IconName;
  /** The options that the tool requires, in the order shown. */
  optionNames: readonly OptionName[];
  styleImages: Partial<Record<Style, number>>;
  requiresMask: boolean;
}

export const TOOLS: Record<Tool, ToolDefinition> = {
  interior: {
    icon: "bed-outline",
    optionNames: ["roomType", "style", "palette"],
    styleImages: INTERIOR_STYLE_IMAGES,
    requiresMask: false,
  },
  exterior: {
    icon: "home-outline",
    optionNames: ["style", "palette"],
    styleImages: EXTERIOR_STYLE_IMAGES,
    requiresMask: false,
  },
  garden: {
    icon: "leaf-outline",
    optionNames: ["style"],
    styleImages: GARDEN_STYLE_IMAGES,
    requiresMask: false,
  },
  furnish: {
    icon: "cube-outline",
    optionNames: ["roomType", "style"],
    styleImages: INTERIOR_STYLE_IMAGES,
    requiresMask: false,
  },
  paint: {
    icon: "color-fill-outline",
    optionNames: ["colorHex", "finish"],
    styleImages: {},
    requiresMask: true,
  },
  replace: {
    icon: "swap-horizontal-outline",
    optionNames: ["replacementText"],
    styleImages: {},
    requiresMask: true,
  },
};
