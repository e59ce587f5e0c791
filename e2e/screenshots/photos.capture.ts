import { installCamera } from "../support/camera";
import { cropExample, getExampleDataUrl } from "../support/examplePictures";
import { expect, test } from "../support/fixtures";
import { generatePaintDesign } from "../support/maskSteps";
import {
  brushArea,
  chooseLibraryFile,
  createJpeg,
  getButton,
  openTool,
  pickLibraryFile,
} from "../support/photoSteps";

test("Photo Source and its problems", async ({ page, capture }) => {
  await installCamera(page, { streamCount: 0 });
  await openTool(page, "Interior");
  await capture("photo-source");

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Photo library").click();
  await capture("photo-source-preparing");
  await (await fileChooser).setFiles(await createJpeg(page, { width: 400, height: 300 }));
  await expect(page.getByText("Photo too small")).toBeVisible();
  await capture("photo-source-too-small");

  await pickLibraryFile(page, await createJpeg(page, { width: 3000, height: 800 }));
  await expect(page.getByText("This panorama is too long")).toBeVisible();
  await capture("photo-source-panorama");

  await pickLibraryFile(page, {
    name: "room.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("not a JPEG"),
  });
  await expect(page.getByText("We couldn't open this photo")).toBeVisible();
  await capture("photo-source-unreadable");

  await getButton(page, "Camera").click();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await capture("photo-source-denied");
});

test("Photo Source with recent photos", async ({ page, api, signIn, capture }) => {
  await signIn("active");
  await openTool(page, "Paint");
  await chooseLibraryFile(page, await cropExample(page, "interior-2", { width: 1024, height: 768 }));
  await brushArea(page);
  await generatePaintDesign(page, api, { isConsentAsked: true });

  await openTool(page, "Garden");
  await expect(getButton(page, "Recent photo 1").locator("img")).toBeAttached();
  await capture("photo-source-recent-photos");
});

test("Photo Preview", async ({ page, capture }) => {
  await openTool(page, "Interior");
  for (const [name, size] of Object.entries({
    landscape: { width: 1280, height: 960 },
    portrait: { width: 960, height: 1280 },
    "very-wide": { width: 1536, height: 560 },
  })) {
    await pickLibraryFile(page, await cropExample(page, "interior-1", size));
    await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
    await capture(`photo-preview-${name}`);
    await getButton(page, "Replace photo").click();
  }
});

test("Camera", async ({ page, capture }) => {
  await installCamera(page, { pictureUrl: getExampleDataUrl("interior-1") });
  await openTool(page, "Interior");
  await getButton(page, "Camera").click();
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await capture("camera");

  // Encoding that never calls back holds the screen in its capturing state.
  await page.evaluate(() => (HTMLCanvasElement.prototype.toBlob = () => {}));
  await getButton(page, "Take photo").click();
  await capture("camera-capturing");
});

for (const [name, streamCount, title] of [
  ["camera-denied", 0, "Camera access is off"],
  ["camera-unavailable", 1, "No camera available"],
] as const) {
  test(`Camera: ${title}`, async ({ page, capture }) => {
    await installCamera(page, { streamCount });
    await page.goto("/create/camera");
    await expect(page.getByText(title)).toBeVisible();
    await capture(name);
  });
}
