import { expect, type Page } from "@playwright/test";
import { decode } from "fast-png";

import type { DesignResponse } from "@/types/api";
import type { MaskRaster, Point } from "@/types/mask";
import { decodeMaskPng } from "@/utils/mask/png";

import type { DevApi } from "./DevApi";
import { acceptConsent, chooseOptions, generateDesign } from "./optionsSteps";
import { getButton, getPhotoPosition } from "./photoSteps";

const TOUCH_STEP_COUNT = 10;

export interface RgbImage {
  width: number;
  height: number;
  getPixel(point: Point): number[];
}

export function decodeRgbPng(content: Buffer): RgbImage {
  const { width, height, channels, data } = decode(content);
  return {
    width,
    height,
    getPixel({ x, y }) {
      const offset = (Math.floor(y) * width + Math.floor(x)) * channels;
      return [...data.subarray(offset, offset + 3)];
    },
  };
}

/** Moves one finger along each `[start, end]` pair of page positions, all at once. */
export async function dragFingers(page: Page, ...tracks: [Point, Point][]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    tracks.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
    const touchPoints = getTouchPoints(step / TOUCH_STEP_COUNT);
    await devTools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Spreads two fingers about `center`. */
export async function pinchOpen(page: Page, { x, y }: Point): Promise<void> {
  await dragFingers(
    page,
    [
      { x: x - 30, y },
      { x: x - 90, y },
    ],
    [
      { x: x + 30, y },
      { x: x + 90, y },
    ],
  );
  await expect(getButton(page, "Fit photo")).toBeVisible();
}

export async function tapPhoto(page: Page, fraction: Point): Promise<void> {
  const { x, y } = await getPhotoPosition(page, fraction);
  await page.touchscreen.tap(x, y);
}

export async function chooseMode(page: Page, name: "Select" | "Brush" | "Eraser"): Promise<void> {
  await page.getByRole("radio", { name }).filter({ visible: true }).click();
}

/** From the mask editor, generates a dark green design and returns it. A library photo needs `isConsentAsked`. */
export async function generatePaintDesign(
  page: Page,
  api: DevApi,
  { isConsentAsked = false } = {},
): Promise<DesignResponse> {
  await getButton(page, "Continue").click();
  if (isConsentAsked) await acceptConsent(page);
  await chooseOptions(page, "Forest", "Matte");
  await generateDesign(page);
  return (await api.listDesigns())[0]!;
}

export async function downloadMask(api: DevApi, design: DesignResponse): Promise<MaskRaster> {
  return decodeMaskPng(await api.downloadFile(design.maskKey), design);
}

/** Decodes a JPEG in the browser, whose libjpeg-turbo gives the same pixels as the server's. */
export async function decodeJpeg(page: Page, content: Buffer): Promise<RgbImage> {
  const dataUrl = await page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const canvas = Object.assign(document.createElement("canvas"), {
      width: image.width,
      height: image.height,
    });
    canvas.getContext("2d")!.drawImage(image, 0, 0);
    return canvas.toDataURL("image/png");
  }, content.toString("base64"));
  return decodeRgbPng(Buffer.from(dataUrl.split(",")[1]!, "base64"));
}
