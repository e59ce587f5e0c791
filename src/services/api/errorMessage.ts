import { t } from "i18next";

import { parseApiError } from "./apiError";

/** Returns the text that the user sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSeconds } = parseApiError(error);
  const minutes = Math.max(1, Math.ceil((retryAfterSeconds ?? 0) / 60));
  return t([`errors.${code}`, "errors.unknown"], { minutes });
}
