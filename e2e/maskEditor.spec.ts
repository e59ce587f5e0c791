import type { Point } from "@/types/mask";
import { isPixelMarked } from "@/utils/mask/raster";

import { expect, test } from "./support/fixtures";
import {
  chooseMode,
  decodeJpeg,
  decodeRgbPng,
  downloadMask,
  dragFingers,
  generatePaintDesign,
  pinchOpen,
  tapPhoto,
} from "./support/maskSteps";
import { acceptConsent } from "./support/optionsSteps";
import {
  brushArea,
  chooseExample,
  chooseLibraryFile,
  createJpeg,
  getButton,
  getMaskCanvas,
  getPhotoPosition,
  openTool,
} from "./support/photoSteps";

function listGridPoints(width: number, height: number): Point[] {
  const points = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) points.push({ x, y });
  }
  return points;
}

test("acceptance 5: Continue needs a brushed area, and the result changes only that area", async ({
  page,
  api,
  signIn,
}) => {
  await signIn("active");
  await openTool(page, "Paint");
  await chooseExample(page);
  await getButton(page, "Continue").click({ force: true });
  await expect(getButton(page, "Continue")).toBeDisabled();

  await chooseMode(page, "Brush");
  await brushArea(page);
  await expect(getButton(page, "Continue")).toBeEnabled();
  const design = await generatePaintDesign(page, api);

  const mask = await downloadMask(api, design);
  const photo = await decodeJpeg(page, await api.downloadFile(design.sourcePhotoKey));
  const result = decodeRgbPng(await api.downloadFile(design.resultKey));
  const changedPixels = listGridPoints(design.width, design.height).filter((point) => {
    const resultPixel = result.getPixel(point);
    return photo.getPixel(point).some((value, channel) => value !== resultPixel[channel]);
  });
  expect(changedPixels.filter((point) => !isPixelMarked(mask, point)).length).toBe(0);
  expect(changedPixels.length).toBeGreaterThan(mask.markedPixelCount / 2);
});

for (const size of [
  { width: 771, height: 1203 },
  { width: 1500, height: 601 },
]) {
  test(`the uploaded mask of a ${size.width}x${size.height} photo is what was drawn while zoomed`, async ({
    page,
    api,
    signIn,
  }) => {
    await signIn("active");
    await openTool(page, "Paint");
    await chooseLibraryFile(page, await createJpeg(page, size));
    await chooseMode(page, "Brush");
    const center = await getPhotoPosition(page, { x: 0.5, y: 0.5 });
    const getPosition = (x: number, y: number) => ({ x: center.x + x, y: center.y + y });
    await pinchOpen(page, getPosition(-40, -20));
    await dragFingers(
      page,
      [getPosition(-30, 0), getPosition(20, 30)],
      [getPosition(30, 0), getPosition(80, 30)],
    );
    await dragFingers(page, [getPosition(-120, -80), getPosition(100, 70)]);
    await dragFingers(page, [getPosition(-100, 60), getPosition(-20, 60)]);
    await chooseMode(page, "Eraser");
    await dragFingers(page, [getPosition(0, -90), getPosition(0, 40)]);
    await expect(getMaskCanvas(page).locator("path").last()).toHaveAttribute("stroke-width", "0");
    const box = (await getMaskCanvas(page).boundingBox())!;
    const topLeft = await getPhotoPosition(page, { x: 0, y: 0 });
    const displayScale = ((await getPhotoPosition(page, { x: 1, y: 0 })).x - topLeft.x) / size.width;
    const screenshot = decodeRgbPng(await page.screenshot());

    const mask = await downloadMask(api, await generatePaintDesign(page, api, { isConsentAsked: true }));

    const isMarkedAt = ({ x, y }: Point) =>
      isPixelMarked(mask, {
        x: Math.floor((x + 0.5 - topLeft.x) / displayScale),
        y: Math.floor((y + 0.5 - topLeft.y) / displayScale),
      });
    const isMaskColorAt = (position: Point) => {
      const [red, green, blue] = screenshot.getPixel(position);
      return red! - green! > 60 && blue! > green!;
    };
    const positions = listGridPoints(box.width, box.height).map(({ x, y }) => ({
      x: Math.floor(box.x) + x,
      y: Math.floor(box.y) + y,
    }));
    const intersection = positions.filter((position) => isMarkedAt(position) && isMaskColorAt(position));
    const union = positions.filter((position) => isMarkedAt(position) || isMaskColorAt(position));
    expect(mask).toMatchObject(size);
    expect(intersection.length / union.length).toBeGreaterThan(0.97);
    expect(
      [getPosition(-120, -80), getPosition(100, 70), getPosition(0, 0), getPosition(-120, 0)].map(isMarkedAt),
    ).toEqual([true, true, false, false]);
  });
}

test("a stroke shows under the finger before it is lifted", async ({ page }) => {
  await openTool(page, "Replace");
  await chooseExample(page);
  const start = await getPhotoPosition(page, { x: 0.3, y: 0.5 });

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 100, start.y, { steps: 4 });

  const activePath = getMaskCanvas(page).locator("path").last();
  await expect.poll(async () => (await activePath.boundingBox())?.width).toBeGreaterThanOrEqual(99);
});

test("the ring shows the brush size only while the slider is held", async ({ page }) => {
  await openTool(page, "Replace");
  await chooseExample(page);
  const ring = page.getByTestId("brush-ring");

  await page.getByRole("slider", { name: "Brush size" }).hover();
  await page.mouse.down();
  await page.mouse.move(390, 700);
  await expect(ring).toHaveCSS("width", "80px");
  await expect(ring).toHaveCSS("opacity", "1");
  await page.mouse.up();

  await expect(ring).toHaveCSS("opacity", "0");
});

test("two-finger zoom marks nothing", async ({ page }) => {
  await openTool(page, "Replace");
  await chooseExample(page);

  await pinchOpen(page, await getPhotoPosition(page, { x: 0.5, y: 0.5 }));

  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("Select marks the tapped wall of a library photo, without the picture on it or the floor", async ({
  page,
  api,
  signIn,
}) => {
  await signIn("active");
  await openTool(page, "Paint");
  await chooseLibraryFile(page);

  await tapPhoto(page, { x: 0.2, y: 0.3 });
  await acceptConsent(page);
  const mask = await downloadMask(api, await generatePaintDesign(page, api));

  const [farWall, picture, floor] = [
    { x: 950, y: 100 },
    { x: 720, y: 250 },
    { x: 500, y: 700 },
  ].map((pixel) => isPixelMarked(mask, pixel));
  expect({ farWall, picture, floor }).toEqual({ farWall: true, picture: false, floor: false });
});

test("a visitor selects a wall of a Paint example", async ({ page }) => {
  await openTool(page, "Paint");
  await chooseExample(page);

  await tapPhoto(page, { x: 0.62, y: 0.25 });

  await expect(getButton(page, "Continue")).toBeEnabled();
});

test("a large marked area has one color, without seams between its blocks", async ({ page, signIn }) => {
  await signIn("active");
  await openTool(page, "Paint");
  await chooseLibraryFile(page);
  await tapPhoto(page, { x: 0.2, y: 0.3 });
  await acceptConsent(page);
  await expect(page.getByText("Area marked")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  const topLeft = await getPhotoPosition(page, { x: 0.1, y: 0.1 });
  const bottomRight = await getPhotoPosition(page, { x: 0.55, y: 0.6 });
  const clip = { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };

  const screenshot = decodeRgbPng(await page.screenshot({ clip }));

  const pixels = listGridPoints(screenshot.width, screenshot.height).map(screenshot.getPixel);
  expect(new Set(pixels.map(String)).size).toBe(1);
});
