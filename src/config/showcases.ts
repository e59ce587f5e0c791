import type { Tool } from "@/types/api";
import exterior from "@assets/showcase/exterior.jpg";
import furnish from "@assets/showcase/furnish.jpg";
import garden from "@assets/showcase/garden.jpg";
import interior from "@assets/showcase/interior.jpg";
import paint from "@assets/showcase/paint.jpg";
import replace from "@assets/showcase/replace.jpg";

import { EXAMPLE_IMAGES } from "./examples";

interface Showcase {
  before: number;
  after: number;
  /** False only where `after` is the tool's real output. */
  isIllustration: boolean;
}

export const SHOWCASES: Record<Tool, Showcase> = {
  interior: { before: EXAMPLE_IMAGES["interior-1"], after: interior, isIllustration: true },
  exterior: { before: EXAMPLE_IMAGES["exterior-1"], after: exterior, isIllustration: true },
  garden: { before: EXAMPLE_IMAGES["garden-1"], after: garden, isIllustration: true },
  furnish: { before: EXAMPLE_IMAGES["furnish-1"], after: furnish, isIllustration: true },
  paint: { before: EXAMPLE_IMAGES["paint-1"], after: paint, isIllustration: false },
  replace: { before: EXAMPLE_IMAGES["replace-1"], after: replace, isIllustration: true },
};
