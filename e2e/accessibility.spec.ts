import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import {
  chooseExample,
  chooseLibraryFile,
  getButton,
  getMaskCanvas,
  markAreaAndContinue,
  openTool,
} from "./support/photoSteps";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const ANIMATION_SETTLE_MS = 500;

async function findViolations(page: Page): Promise<string[]> {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

test.describe("has no accessibility violation:", () => {
  for (const [name, path, buttonName] of [
    ["Create", "/", "Get PRO"],
    ["Sign-in", "/sign-in", "Close"],
  ] as const) {
    test(name, async ({ page }) => {
      await page.goto(path);
      await getButton(page, buttonName).waitFor();

      await expect.poll(() => findViolations(page)).toEqual([]);
    });
  }

  test("Photo Source", async ({ page }) => {
    await openTool(page, "Interior");

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("Interior options", async ({ page }) => {
    await openTool(page, "Interior");
    await chooseExample(page);

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("the mask editor", async ({ page }) => {
    await openTool(page, "Paint");
    await chooseExample(page);
    await getMaskCanvas(page).waitFor();

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("Paint options", async ({ page }) => {
    await openTool(page, "Paint");
    await chooseExample(page);
    await markAreaAndContinue(page);

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("the consent sheet", async ({ page, signIn }) => {
    await signIn("active");
    await openTool(page, "Garden");
    await chooseLibraryFile(page);
    await getButton(page, "Not now").waitFor();

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("the Paywall", async ({ page, signIn }) => {
    await signIn(null);
    await page.goto("/paywall");
    await page.getByRole("radio").first().waitFor();

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("Settings", async ({ page, api, signIn }) => {
    await signIn("active");
    await page.goto("/settings");
    await page.getByText(api.email).waitFor();

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("Generating", async ({ page, api, signIn }) => {
    await signIn("active");
    await api.holdModel();
    const design = await api.startDesign();
    await page.goto(`/generating/${design.id}`);
    await getButton(page, "Cancel").waitFor();

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("Result", async ({ page, api, signIn }) => {
    await signIn("active");
    const design = await api.generateDesign();
    await page.goto(`/result/${design.id}`);
    await page.getByRole("slider").waitFor();

    await expect.poll(() => findViolations(page)).toEqual([]);
  });

  test("Recents", async ({ page, api, signIn }) => {
    await signIn("active");
    await api.generateDesign();
    await page.goto("/recents");
    await page.getByRole("button", { name: /Japandi/ }).waitFor();

    await expect.poll(() => findViolations(page)).toEqual([]);
  });
});
