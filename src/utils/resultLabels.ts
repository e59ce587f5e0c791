import { t } from "i18next";

import type { DesignResponse } from "@/types/api";

import { getDesignTitle, getOptionLabels } from "./designLabels";
import { formatDesignDate } from "./formatDesignDate";

/** A replacement's description can be 200 characters long, so the header leaves it out. */
export function getDesignHeading(design: DesignResponse): string {
  return design.tool === "replace" ? t("catalog.tools.replace.name") : getDesignTitle(design);
}

/** Lists what the heading leaves out: "Bedroom · Sage", or the tool's name. */
export function getDesignSubheading({ tool, options }: DesignResponse): string | undefined {
  if (tool === "replace") return undefined;
  const { roomType, palette, finish } = getOptionLabels(options);
  const details = [roomType, palette, finish].filter(Boolean);
  return (details.length > 1 ? details : [t(`catalog.tools.${tool}.name`), ...details]).join(" · ");
}

export function getToolAndDate({ tool, createdAt }: DesignResponse): string {
  return `${t(`catalog.tools.${tool}.name`)} · ${formatDesignDate(createdAt)}`;
}
