import i18next from "i18next";

/** "March 1, 2027" */
export function formatLongDate(date: Date | string): string {
  return new Date(date).toLocaleDateString(i18next.resolvedLanguage, {
    year: "numeric",
    month: "long",
    day: "numeric",
  });
}
