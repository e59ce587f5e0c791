import { cropExample } from "../support/examplePictures";
import { expect, test } from "../support/fixtures";
import { chooseMode, pinchOpen, tapPhoto } from "../support/maskSteps";
import { acceptConsent } from "../support/optionsSteps";
import {
  brushArea,
  chooseExample,
  chooseLibraryFile,
  getButton,
  getPhotoPosition,
  openTool,
} from "../support/photoSteps";

const PORTRAIT_SIZE = { width: 960, height: 1280 };

test("Mask editor with Select", async ({ page, capture }) => {
  await openTool(page, "Paint");
  await chooseExample(page);
  await capture("mask-empty");

  await tapPhoto(page, { x: 0.62, y: 0.25 });
  await capture("mask-selected");

  await pinchOpen(page, await getPhotoPosition(page, { x: 0.4, y: 0.45 }));
  await capture("mask-zoomed");

  await getButton(page, "Back").click();
  await capture("mask-discard");
});

test("Mask editor with the brush", async ({ page, capture }) => {
  await openTool(page, "Replace");
  await chooseExample(page);
  const slider = page.getByRole("slider", { name: "Brush size" });
  await slider.click({ position: { x: 10, y: 22 } });
  await brushArea(page, { x: 0.3, y: 0.6 }, { x: 0.32, y: 0.6 });
  await expect(page.getByText("Mark a little more")).toBeVisible();
  await capture("mask-too-little");

  await slider.hover();
  await page.mouse.down();
  const sliderBox = (await slider.boundingBox())!;
  await slider.hover({ position: { x: 0.6 * sliderBox.width, y: sliderBox.height / 2 } });
  await capture("mask-brush-size");
  await page.mouse.up();

  await brushArea(page, { x: 0.3, y: 0.6 }, { x: 0.7, y: 0.6 });
  await brushArea(page, { x: 0.3, y: 0.72 }, { x: 0.7, y: 0.72 });
  await capture("mask-brushed");
});

test("Mask editor, signed out", async ({ page, capture }) => {
  await openTool(page, "Paint");
  await chooseLibraryFile(page, await cropExample(page, "paint-2", PORTRAIT_SIZE));
  await chooseMode(page, "Select");
  await capture("mask-selection-signed-out");
});

test("Mask editor, selecting and offline", async ({ page, context, signIn, capture }) => {
  await signIn(null);
  await openTool(page, "Paint");
  await chooseLibraryFile(page, await cropExample(page, "paint-1", PORTRAIT_SIZE));
  const { promise: requestReleased, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route("**/selection", (route) => requestReleased.then(() => route.continue()));
  await tapPhoto(page, { x: 0.62, y: 0.25 });
  await acceptConsent(page);
  await capture("mask-selecting");
  releaseRequest();
  await expect(getButton(page, "Continue")).toBeEnabled();

  await context.setOffline(true);
  await expect(page.getByText("Select is paused")).toBeVisible();
  await capture("mask-selection-offline");
});
