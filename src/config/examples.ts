import type { ExampleKey, Tool } from "@/types/api";
import exterior1 from "@assets/examples/exterior-1.jpg";
import exterior2 from "@assets/examples/exterior-2.jpg";
import exterior3 from "@assets/examples/exterior-3.jpg";
import furnish1 from "@assets/examples/furnish-1.jpg";
import furnish2 from "@assets/examples/furnish-2.jpg";
import furnish3 from "@assets/examples/furnish-3.jpg";
import garden1 from "@assets/examples/garden-1.jpg";
import garden2 from "@assets/examples/garden-2.jpg";
import garden3 from "@assets/examples/garden-3.jpg";
import interior1 from "@assets/examples/interior-1.jpg";
import interior2 from "@assets/examples/interior-2.jpg";
import interior3 from "@assets/examples/interior-3.jpg";
import paint1 from "@assets/examples/paint-1.jpg";
import paint2 from "@assets/examples/paint-2.jpg";
import paint3 from "@assets/examples/paint-3.jpg";
import replace1 from "@assets/examples/replace-1.jpg";
import replace2 from "@assets/examples/replace-2.jpg";
import replace3 from "@assets/examples/replace-3.jpg";

export const EXAMPLE_SIZE = { width: 1280, height: 960 };

export const EXAMPLE_IMAGES: Record<ExampleKey, number> = {
  "interior-1": interior1,
  "interior-2": interior2,
  "interior-3": interior3,
  "exterior-1": exterior1,
  "exterior-2": exterior2,
  "exterior-3": exterior3,
  "garden-1": garden1,
  "garden-2": garden2,
  "garden-3": garden3,
  "furnish-1": furnish1,
  "furnish-2": furnish2,
  "furnish-3": furnish3,
  "paint-1": paint1,
  "paint-2": paint2,
  "paint-3": paint3,
  "replace-1": replace1,
  "replace-2": replace2,
  "replace-3": replace3,
};

export function getExampleKeys(tool: Tool): ExampleKey[] {
  return [`${tool}-1`, `${tool}-2`, `${tool}-3`];
}
