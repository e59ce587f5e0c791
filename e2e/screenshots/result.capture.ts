import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/photoSteps";
import {
  blockFileDownloads,
  COASTAL_OPTIONS,
  getVisibleText,
  openResult,
  startPaintDesign,
  startReplaceDesign,
  waitUntilCached,
} from "../support/resultSteps";

const WIPE_DURATION_MS = 600;

async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test.beforeEach(({ signIn }) => signIn("active"));

test("a design with versions, and its sheets", async ({ page, api, capture }) => {
  await api.generateDesign({ roomType: "bedroom", style: "mediterranean", palette: "terracotta" });
  await api.generateDesign(COASTAL_OPTIONS);
  await openResult(page, await api.generateDesign());
  await page.waitForTimeout(WIPE_DURATION_MS);
  await capture("result");

  for (const [name, ...buttonNames] of [
    ["result-zoom", "View full screen"],
    ["result-share", "Share"],
    ["result-keep-editing", "Keep editing"],
    ["result-menu", "More actions"],
    ["result-report", "More actions", "Report design"],
    ["result-delete", "More actions", "Delete design"],
  ]) {
    for (const buttonName of buttonNames) await getButton(page, buttonName).click();
    await page.waitForTimeout(WIPE_DURATION_MS);
    await capture(name!);
    await closeSheet(page);
  }
});

test("saving", async ({ page, api, capture }) => {
  await openResult(page, await api.generateDesign());

  for (const behavior of ["denied", "failing", undefined] as const) {
    await page.evaluate((value) => (globalThis.photoLibraryBehavior = value), behavior);
    await getButton(page, "Save to photos").click();
    await capture(behavior ? `result-save-${behavior}` : "result-saved");
  }
});

test("Paint and Compare versions", async ({ page, api, capture }) => {
  for (const colorHex of ["#C8922A", "#BC6A48", "#8A9A7B"]) {
    await api.waitForDesign(await startPaintDesign(api, colorHex));
  }
  await openResult(page, await api.waitForDesign(await startPaintDesign(api, "#24384F")));
  await page.waitForTimeout(WIPE_DURATION_MS);
  await capture("result-paint");

  await getVisibleText(page, /^A visualization only/).scrollIntoViewIfNeeded();
  await capture("result-paint-end");

  await getButton(page, "Compare versions").click();
  await capture("compare");
});

test("Replace with a long description", async ({ page, api, capture }) => {
  const description =
    "Floor-to-ceiling oak paneling in narrow vertical slats, with a warm oiled finish and a slim brass picture rail";
  await openResult(page, await api.waitForDesign(await startReplaceDesign(api, description)));
  await page.waitForTimeout(WIPE_DURATION_MS);
  await capture("result-replace");
});

test("a later step", async ({ page, api, capture }) => {
  const { id: designId } = await api.generateDesign();
  const photo = await api.sendJson<{ id: string }>("POST", "/photos/from-design", { designId });
  const request = {
    tool: "furnish",
    sourcePhotoId: photo.id,
    options: { roomType: "office", style: "art_deco" },
  };
  await openResult(page, await api.waitForDesign(await api.sendJson("POST", "/designs", request)));
  await page.waitForTimeout(WIPE_DURATION_MS);
  await capture("result-later-step");
});

test("loading", async ({ page, api, capture }) => {
  const design = await api.generateDesign();
  await page.route(`${API_URL}/files/${design.resultKey}`, () => undefined);
  await page.goto(`/result/${design.id}`);
  await waitUntilCached(page, design.thumbnailKey);
  await page.waitForTimeout(WIPE_DURATION_MS);
  await capture("result-loading");
});

test("offline with a cached copy", async ({ page, api, context, capture }) => {
  await openResult(page, await api.generateDesign());
  await context.setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await capture("result-offline");
});

test("offline without a cached copy", async ({ page, api, context, capture }) => {
  const design = await api.generateDesign();
  await blockFileDownloads(page, design.resultKey);
  await blockFileDownloads(page, design.sourcePhotoKey);
  await page.goto(`/result/${design.id}`);
  await waitUntilCached(page, design.thumbnailKey);
  await context.setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await capture("result-offline-uncached");
});

test("deleted elsewhere", async ({ page, capture }) => {
  await page.goto(`/result/${randomUUID()}`);
  await expect(getVisibleText(page, "This design is gone")).toBeVisible();
  await capture("result-deleted");
});

test("lapsed", async ({ page, api, capture }) => {
  const design = await api.generateDesign();
  await api.logIn("expired");
  await openResult(page, design);
  await page.waitForTimeout(WIPE_DURATION_MS);
  await capture("result-lapsed");
});
