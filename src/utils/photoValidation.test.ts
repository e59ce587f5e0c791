import { findPhotoProblem } from "./photoValidation";

const MEGABYTE = 1024 * 1024;

test.each([
  ["a short side of 512", [512, 800], [512, 800], null],
  ["a short side of 511", [800, 511], [800, 511], "tooSmall"],
  ["a panorama that stays 512 high", [1536, 512], [9000, 3000], null],
  ["a panorama that downscaling leaves under 512 high", [1536, 384], [8000, 2000], "panorama"],
  ["a vertical panorama", [384, 1536], [2000, 8000], "panorama"],
  ["a strip that was under 512 high to begin with", [1536, 300], [2048, 400], "tooSmall"],
  ["a photo whose original size the picker does not know", [1536, 1152], [0, 0], null],
] as const)(
  "%s is validated from its sizes %j and %j as %s",
  (_, [width, height], original, expectedProblem) => {
    const originalSize = { width: original[0], height: original[1] };

    expect(findPhotoProblem({ width, height, sizeBytes: MEGABYTE }, originalSize)).toBe(expectedProblem);
  },
);

test("a file over 10 MB after compression is too large", () => {
  const size = { width: 1536, height: 1152 };

  expect(findPhotoProblem({ ...size, sizeBytes: 10 * MEGABYTE + 1 }, size)).toBe("tooLarge");
});
