import { getKeys } from "@/utils/getKeys";
import { decodeMaskPng } from "@/utils/mask/png";
import { hasMinimumCoverage } from "@/utils/mask/raster";

import { EXAMPLE_SURFACES } from "./exampleSelections";
import { EXAMPLE_SIZE } from "./examples";

test.each(getKeys(EXAMPLE_SURFACES))(
  "each bundled surface of %s fits the photo and is enough to continue",
  (key) => {
    const surfaces = EXAMPLE_SURFACES[key]!.map((png) =>
      decodeMaskPng(Buffer.from(png, "base64"), EXAMPLE_SIZE),
    );

    expect(new Set(surfaces.map(hasMinimumCoverage))).toEqual(new Set([true]));
  },
);
