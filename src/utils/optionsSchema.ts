import { t } from "i18next";
import { object, type ObjectSchema, string } from "yup";

import { FINISH_SHEEN, PALETTE_COLORS, ROOM_TYPE_ICONS } from "@/config/options";
import { type OptionName, TOOLS } from "@/config/tools";
import type { DesignOptions, Tool } from "@/types/api";

import { getKeys } from "./getKeys";

const MIN_REPLACEMENT_LENGTH = 3;
export const MAX_REPLACEMENT_LENGTH = 200;

// Text copied from a web page can carry these. The joiners are not among them, as emoji and scripts need those.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const LABELED_HEX_PATTERN = /^[^#]*#([0-9A-F]{6})[;,.]?$/;

/** Turns "a1b2c3", " #A1 B2 C3", "#abc", "Hex: #A1B2C3" or full-width digits into the form "#RRGGBB". */
function normalizeHex(text: string): string {
  const compactText = text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s/g, "")
    .toUpperCase();
  const digits = LABELED_HEX_PATTERN.exec(compactText)?.[1] ?? compactText.replace(/^#/, "");
  return digits && `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Counts code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

const colorHexSchema = string()
  .transform((text) => text && normalizeHex(text))
  .matches(/^#[0-9A-F]{6}$/, { message: () => t("options.validation.invalidHex") });

const replacementTextSchema = string()
  .transform((text) => text && normalizeText(text))
  .test(
    "minLength",
    () => t("options.validation.tooShort", { minLength: MIN_REPLACEMENT_LENGTH }),
    (text) => countCharacters(text ?? "") >= MIN_REPLACEMENT_LENGTH,
  )
  .test(
    "maxLength",
    () => t("options.validation.tooLong", { maxLength: MAX_REPLACEMENT_LENGTH }),
    (text) => countCharacters(text ?? "") <= MAX_REPLACEMENT_LENGTH,
  );

/** Returns a schema that requires exactly the options of `tool`, and drops any other. */
export function createOptionsSchema(tool: Tool): ObjectSchema<DesignOptions> {
  const { optionNames, styleImages } = TOOLS[tool];
  const schemas = {
    roomType: string().oneOf(getKeys(ROOM_TYPE_ICONS)),
    style: string().oneOf(getKeys(styleImages)),
    palette: string().oneOf(getKeys(PALETTE_COLORS)),
    colorHex: colorHexSchema,
    finish: string().oneOf(getKeys(FINISH_SHEEN)),
    replacementText: replacementTextSchema,
  };
  const shape = Object.fromEntries(optionNames.map((name) => [name, schemas[name].required()]));
  return object(shape).noUnknown() as ObjectSchema<DesignOptions>;
}

/** Returns the options of `tool` that are not chosen yet, or are invalid. */
export function findMissingOptions(tool: Tool, options: DesignOptions): OptionName[] {
  const schema = createOptionsSchema(tool);
  return TOOLS[tool].optionNames.filter(
    (name) => !schema.pick([name]).isValidSync({ [name]: options[name] }),
  );
}

/** Returns `text` in the form "#RRGGBB", or undefined if it is not a color. */
export function parseColorHex(text: string | null | undefined): string | undefined {
  return colorHexSchema.isValidSync(text) ? colorHexSchema.cast(text) : undefined;
}
