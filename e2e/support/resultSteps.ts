import { readFile } from "node:fs/promises";

import { expect, type Locator, type Page } from "@playwright/test";

import type { DesignOptions, DesignResponse, Tool } from "@/types/api";

import type { DevApi } from "./DevApi";
import { API_URL } from "./environment";
import { getButton } from "./photoSteps";

export const COASTAL_OPTIONS: DesignOptions = { roomType: "bedroom", style: "coastal", palette: "ocean" };

export function getSlider(page: Page): Locator {
  return page.getByRole("slider", { name: "Before and after" }).filter({ visible: true });
}

/** The cards of Recents, in order. */
export function getDesignCards(page: Page): Locator {
  return page.getByRole("button", { name: /, \w+ · (Today|Yesterday)$/ }).filter({ visible: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Returns the names of the files in the browser's stand-in for the phone's cache directory. */
export function listCachedFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => (await (await caches.open("pictures-v1")).keys()).map(({ url }) => url));
}

export async function waitUntilCached(page: Page, ...storageKeys: (string | null)[]): Promise<void> {
  for (const storageKey of storageKeys) {
    await expect.poll(() => listCachedFiles(page)).toContainEqual(expect.stringContaining(storageKey!));
  }
}

/** Loads the Result of `design` and waits for both of its pictures. */
export async function openResult(page: Page, design: DesignResponse): Promise<void> {
  await page.goto(`/result/${design.id}`);
  await waitUntilCached(page, design.resultKey, design.sourcePhotoKey);
  await expect(getSlider(page).locator("img")).toHaveCount(2);
}

/** Taps a button that saves or shares, and returns the file that the browser's stand-in received. */
export async function exportPicture(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}

export async function shareResult(page: Page, format = "Design only"): Promise<Buffer> {
  await getButton(page, "Share").click();
  return exportPicture(page, format);
}

/** Returns the picture's size, and its RGB color at each of `points`, given as fractions of that size. */
export function samplePicture(
  page: Page,
  content: Buffer,
  points: [number, number][],
): Promise<{ width: number; height: number; colors: number[][] }> {
  return page.evaluate(
    async ({ base64, points }) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext("2d")!;
      context.drawImage(bitmap, 0, 0);
      const colors = points.map(([x, y]) => [
        ...context.getImageData(x * width, y * height, 1, 1).data.slice(0, 3),
      ]);
      return { width, height, colors };
    },
    { base64: content.toString("base64"), points },
  );
}

/** Uses the main wall of the first Paint example as the mask. */
async function startMaskedDesign(api: DevApi, tool: Tool, options: DesignOptions): Promise<DesignResponse> {
  const exampleKey = "paint-1";
  const photo = await api.sendJson<{ id: string }>("POST", "/photos/from-example", { exampleKey });
  const { surfaces } = JSON.parse(await readFile(`assets/selections/${exampleKey}.json`, "utf8"));
  const mask = await api.uploadMask(photo.id, Buffer.from(surfaces[0], "base64"));
  return api.sendJson("POST", "/designs", { tool, sourcePhotoId: photo.id, maskId: mask.id, options });
}

export function startPaintDesign(api: DevApi, colorHex: string): Promise<DesignResponse> {
  return startMaskedDesign(api, "paint", { colorHex, finish: "matte" });
}

export function startReplaceDesign(api: DevApi, replacementText: string): Promise<DesignResponse> {
  return startMaskedDesign(api, "replace", { replacementText });
}

export async function blockFileDownloads(page: Page, storageKey: string | null): Promise<void> {
  await page.route(`${API_URL}/files/${storageKey}`, (route) => route.abort());
}

/** Ends on the sheet that confirms the deletion. */
export async function longPressCard(page: Page, card: Locator): Promise<void> {
  await card.hover();
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}
