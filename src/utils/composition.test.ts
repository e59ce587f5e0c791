import { createDesign } from "@test/factories";

import { composeBeforeAfter, composeComparison, toggleComparedId } from "./composition";

const VERSIONS = (["japandi", "coastal", "modern"] as const).map((style) =>
  createDesign({ id: style, options: { style } }),
);

test.each([
  ["landscape", 1280, 960, 1],
  ["portrait", 960, 1280, 2],
])("a %s before and after of %d by %d has a column count of %d", (_, width, height, columnCount) => {
  expect(composeBeforeAfter(createDesign({ width, height }), "photo.jpg").columnCount).toBe(columnCount);
});

test("compared versions are lettered and captioned in order", () => {
  const { panels } = composeComparison(VERSIONS[0]!, VERSIONS.slice(0, 2));

  expect(panels).toMatchObject([
    { tag: "A", caption: "Japandi" },
    { tag: "B", caption: "Coastal" },
  ]);
});

test("the photo fills the fourth cell beside three versions", () => {
  const { panels } = composeComparison(VERSIONS[0]!, VERSIONS);

  expect(panels[3]).toEqual({ storageKey: VERSIONS[0]!.sourcePhotoKey, tag: "Before" });
});

test("a fifth version is not added", () => {
  expect(toggleComparedId(["a", "b", "c", "d"], "e")).toEqual(["a", "b", "c", "d"]);
});
