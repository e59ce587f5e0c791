import { expect, type Locator, type Page } from "@playwright/test";

import type { Size } from "@/types/draft";
import type { Point } from "@/types/mask";

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Screens lower in the stack stay in the page, hidden. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true });
}

/** Loads the app and taps a tool's card. Ends on Photo Source. */
export async function openTool(page: Page, toolName: string): Promise<void> {
  await page.goto("/");
  await page.getByRole("button", { name: new RegExp(`^${toolName} `) }).click();
  await expect(getButton(page, "Photo library")).toBeVisible();
}

/** From Photo Preview, ends on the mask editor or on Options. */
async function confirmPhoto(page: Page): Promise<void> {
  await expect(getButton(page, "Replace photo")).toBeVisible();
  await getButton(page, "Continue").click();
  await expect(getButton(page, "Replace photo")).toBeHidden();
}

/** From Photo Source, ends on the mask editor or on Options. */
export async function chooseExample(page: Page, exampleNumber = 1): Promise<void> {
  await getButton(page, `Example ${exampleNumber}`).click();
  await confirmPhoto(page);
}

/** From Photo Source, ends on Photo Preview if the file is accepted. */
export async function pickLibraryFile(page: Page, file: PickedFile | string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Photo library").click();
  await (await fileChooser).setFiles(file);
}

/** From Photo Source, ends on the mask editor or on Options. The default file is a new `createJpeg`. */
export async function chooseLibraryFile(page: Page, file?: PickedFile | string): Promise<void> {
  await pickLibraryFile(page, file ?? (await createJpeg(page)));
  await confirmPhoto(page);
}

/** Draws a wall above a floor, with a dark picture on the wall's right half. `hasNoise` makes the file large. */
export async function createJpeg(
  page: Page,
  { width = 1024, height = 768, hasNoise = false }: Partial<Size> & { hasNoise?: boolean } = {},
): Promise<PickedFile> {
  const dataUrl = await page.evaluate(
    ({ width, height, hasNoise }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const context = canvas.getContext("2d")!;
      for (const [color, left, top, right, bottom] of [
        ["#DDD6C8", 0, 0, 1, 0.7],
        ["#8A5F3C", 0, 0.7, 1, 1],
        ["#22384F", 0.6, 0.2, 0.8, 0.45],
      ] as const) {
        context.fillStyle = color;
        context.fillRect(left * width, top * height, (right - left) * width, (bottom - top) * height);
      }
      if (hasNoise) {
        const image = context.getImageData(0, 0, width, height);
        image.data.set(
          image.data.map((value, index) => (index % 4 === 3 ? value : value - 60 * Math.random())),
        );
        context.putImageData(image, 0, 0);
      }
      return canvas.toDataURL("image/jpeg", 0.9);
    },
    { width, height, hasNoise },
  );
  return { name: "room.jpg", mimeType: "image/jpeg", buffer: Buffer.from(dataUrl.split(",")[1]!, "base64") };
}

export function getMaskCanvas(page: Page): Locator {
  return page.getByRole("img", { name: "Marking area" }).filter({ visible: true });
}

/** Returns the page position at which the mask editor shows `fraction` (0 to 1 on each axis) of the photo. */
export async function getPhotoPosition(page: Page, fraction: Point): Promise<Point> {
  const image = getMaskCanvas(page).locator("img");
  await expect(image).not.toHaveJSProperty("naturalWidth", 0);
  // Raw touches do not wait, as a click does, until the screen takes input.
  await getMaskCanvas(page).click({ trial: true });
  return image.evaluate((element: HTMLImageElement, { x, y }) => {
    const box = element.getBoundingClientRect();
    const scale = Math.min(box.width / element.naturalWidth, box.height / element.naturalHeight);
    return {
      x: box.x + box.width / 2 + (x - 0.5) * element.naturalWidth * scale,
      y: box.y + box.height / 2 + (y - 0.5) * element.naturalHeight * scale,
    };
  }, fraction);
}

/** In the mask editor, drags between two fractions of the photo. The default stroke is enough for Continue. */
export async function brushArea(
  page: Page,
  from = { x: 0.2, y: 0.3 },
  to = { x: 0.5, y: 0.3 },
): Promise<void> {
  const start = await getPhotoPosition(page, from);
  const end = await getPhotoPosition(page, to);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await page.mouse.up();
}

/** From the mask editor, brushes an area and ends on Options. */
export async function markAreaAndContinue(page: Page): Promise<void> {
  await brushArea(page);
  await getButton(page, "Continue").click();
  await expect(getMaskCanvas(page)).toBeHidden();
}
