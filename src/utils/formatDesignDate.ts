import i18next, { t } from "i18next";

/** Formats `timestamp` in the phone's time zone: "Today", "Yesterday", "Mar 4" or "Mar 4, 2026". */
export function formatDesignDate(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return t("recents.today");
  if (date.toDateString() === yesterday.toDateString()) return t("recents.yesterday");

  const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return date.toLocaleDateString(i18next.resolvedLanguage, { month: "short", day: "numeric", year });
}
