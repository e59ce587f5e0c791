import type { Locator, Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { chooseOptions } from "./support/optionsSteps";
import { chooseExample, getButton, openTool } from "./support/photoSteps";
import { openResult } from "./support/resultSteps";

const CLOCK_LEAD_MS = 60_000;
const SETTLE_MS = 1_000;

/** Taps `control`, and taps the same point once `nextContent` exists. The page's clock is paused in between. */
async function doubleTap(page: Page, control: Locator, nextContent: Locator): Promise<void> {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.clock.pauseAt(Date.now() + CLOCK_LEAD_MS);

  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await nextContent.count()).toBe(1);
  }).toPass();
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.clock.runFor(SETTLE_MS);
  await page.clock.resume();
}

test.beforeEach(async ({ page, signIn }) => {
  await page.clock.install();
  await signIn("active");
});

test("a double tap on Generate does not cancel the design", async ({ page, api }) => {
  await api.holdModel();
  await openTool(page, "Garden");
  await chooseExample(page);
  await chooseOptions(page, "Zen");

  await doubleTap(page, getButton(page, "Generate"), getButton(page, "Cancel"));

  await getButton(page, "Keep browsing").tap();
  await api.releaseModel();
  await expect.poll(() => api.listDesigns()).toHaveLength(1);
});

test("a double tap on Retry stays on Generating", async ({ page, api }) => {
  await api.setModel(0, "model_error");
  const failedDesign = await api.generateDesign();
  await page.goto(`/generating/${failedDesign.id}`);
  await api.holdModel();

  await doubleTap(page, getButton(page, "Retry"), getButton(page, "Cancel"));

  await api.releaseModel();
  await expect(page).toHaveURL(/\/result\//);
});

test("a double tap on Back goes back one screen", async ({ page }) => {
  await openTool(page, "Garden");
  await chooseExample(page);

  await doubleTap(page, getButton(page, "Back"), getButton(page, "Replace photo"));

  await expect(page).toHaveURL("/create/preview");
});

test("a double tap on Keep editing leaves its sheet open", async ({ page, api }) => {
  await openResult(page, await api.generateDesign());
  const sheetMessage = page.getByText("This design becomes your photo");

  await doubleTap(page, getButton(page, "Keep editing"), sheetMessage);

  await getButton(page, "Garden").tap();
  await expect(page).toHaveURL("/create/options");
});
