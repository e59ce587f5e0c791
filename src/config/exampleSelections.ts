import type { ExampleKey } from "@/types/api";
import paint1 from "@assets/selections/paint-1.json";
import paint2 from "@assets/selections/paint-2.json";
import paint3 from "@assets/selections/paint-3.json";

/** Each example's surfaces as base64 1-bit PNGs, so that Select works on them without an account or a network. */
export const EXAMPLE_SURFACES: Partial<Record<ExampleKey, string[]>> = {
  "paint-1": paint1.surfaces,
  "paint-2": paint2.surfaces,
  "paint-3": paint3.surfaces,
};
