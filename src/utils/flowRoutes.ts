import { TOOLS } from "@/config/tools";
import type { Tool } from "@/types/api";

/** Returns the step that follows the choice of a photo. */
export function getRouteAfterPhoto(tool: Tool): "/create/mask" | "/create/options" {
  return TOOLS[tool].requiresMask ? "/create/mask" : "/create/options";
}
