import type { Page } from "@playwright/test";

/** Enlarges the page's text as a phone's text size setting does. Icons keep their size. */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const unscaledElements = document.querySelectorAll<HTMLElement>(
      ":is([dir=auto], input, textarea):not([aria-hidden], [data-scaled])",
    );
    for (const element of Array.from(unscaledElements)) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      element.dataset.scaled = "true";
    }
  }, textScale);
}
