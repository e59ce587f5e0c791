import * as fc from "fast-check";

import { normalizeCode } from "./signInInput";

test.each(["123456", "123 456", " 123-456\n", "Valid for 10 minutes: 123456"])(
  "pasting %j gives the code",
  (text) => {
    expect(normalizeCode(text, "")).toBe("123456");
  },
);

test("a pasted code replaces the digits typed before it", () => {
  expect(normalizeCode("98123 456", "98")).toBe("123456");
});

test("a seventh digit is ignored", () => {
  expect(normalizeCode("1234567", "123456")).toBe("123456");
});

test("any text gives at most six digits", () => {
  fc.assert(
    fc.property(fc.string(), fc.stringMatching(/^\d{0,6}$/), (text, previousCode) => {
      expect(normalizeCode(previousCode + text, previousCode)).toMatch(/^\d{0,6}$/);
    }),
    { seed: 1 },
  );
});
