import type { Page } from "@playwright/test";

import { getButton } from "./photoSteps";

/** On Options, taps the chips and tiles with these names. */
export async function chooseOptions(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page
      .getByRole("radio", { name: new RegExp(`^${name}`) })
      .filter({ visible: true })
      .click();
  }
}

/** A subscriber is asked on reaching Options with their first own photo. */
export async function acceptConsent(page: Page): Promise<void> {
  await getButton(page, "Agree and continue").click();
}

/** From Options, ends on Result. */
export async function generateDesign(page: Page): Promise<void> {
  await getButton(page, "Generate").click();
  await page.waitForURL(/\/result\//);
}
