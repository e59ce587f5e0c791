import * as fc from "fast-check";

import { createOptionsSchema, findMissingOptions, parseColorHex } from "./optionsSchema";

test.each(["a1b2c3", "#a1b2c3", " #A1B2C3 ", "A1 B2 C3"])("the hex %p is read as #A1B2C3", (text) => {
  expect(parseColorHex(text)).toBe("#A1B2C3");
});

test.each(["Hex: #a1b2c3", "#A1B2C3;", "\u200E#A1B2C3", "＃Ａ１Ｂ２Ｃ３"])(
  "the pasted text %p is read as #A1B2C3",
  (text) => {
    expect(parseColorHex(text)).toBe("#A1B2C3");
  },
);

test("a three-digit hex doubles each digit", () => {
  expect(parseColorHex("#abc")).toBe("#AABBCC");
});

test.each(["", "#", "#12345", "#1234567", "navy", "#GGGGGG", "##123456"])("%p is not a color", (text) => {
  expect(parseColorHex(text)).toBeUndefined();
});

test("parsing a parsed hex changes nothing", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^ ?#?([0-9a-fA-F]{3}){1,2} ?$/), (text) => {
      const colorHex = parseColorHex(text);
      expect(colorHex).toMatch(/^#[0-9A-F]{6}$/);
      expect(parseColorHex(colorHex)).toBe(colorHex);
    }),
    { seed: 1 },
  );
});

test("a style of another tool counts as missing", () => {
  expect(findMissingOptions("garden", { style: "japandi" })).toEqual(["style"]);
});

test("options of another tool are dropped", () => {
  const options = createOptionsSchema("garden").validateSync({ style: "zen", palette: "sage", finish: null });

  expect(options).toEqual({ style: "zen" });
});

test("spaces around a replacement do not count toward its length", () => {
  expect(findMissingOptions("replace", { replacementText: "  ab \n" })).toEqual(["replacementText"]);
});

test("invisible characters do not count toward a replacement's length", () => {
  expect(findMissingOptions("replace", { replacementText: "\u200B".repeat(3) })).toEqual(["replacementText"]);
});

test("a character outside the basic plane counts once", () => {
  expect(findMissingOptions("replace", { replacementText: "🪑".repeat(200) })).toEqual([]);
});
