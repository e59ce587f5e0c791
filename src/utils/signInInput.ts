import { t } from "i18next";
import { object, string } from "yup";

export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;
const DOTTED_DOMAIN_PATTERN = /@.+\..+$/;

function getInvalidEmailMessage(): string {
  return t("signIn.email.invalid");
}

export const emailFormSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required(getInvalidEmailMessage)
    .email(getInvalidEmailMessage)
    .matches(DOTTED_DOMAIN_PATTERN, getInvalidEmailMessage),
});

/** Extracts the digits from the field's `text`. A pasted whole code replaces `previousCode`. */
export function normalizeCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = WHOLE_CODE_PATTERN.exec(addedText)?.[0];
  return (pastedCode ?? text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
