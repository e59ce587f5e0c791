import type { Page } from "@playwright/test";

import { installCamera } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { decodeJpeg, generatePaintDesign } from "./support/maskSteps";
import {
  brushArea,
  chooseLibraryFile,
  createJpeg,
  getButton,
  openTool,
  type PickedFile,
  pickLibraryFile,
} from "./support/photoSteps";

const ARTIST_NAME = "SECRET-ARTIST";

/** Inserts an EXIF segment with the Orientation and Artist tags after the JPEG's start marker. */
function addExif(file: PickedFile, orientation: number): PickedFile {
  const artist = Buffer.from(`${ARTIST_NAME}\0`);
  const toHex = (value: number, byteCount: number) => value.toString(16).padStart(2 * byteCount, "0");
  const header = "4d4d002a00000008";
  const entries = `0002 0112000300000001${toHex(orientation, 2)}0000 013b0002${toHex(artist.length, 4)}00000026 00000000`;
  const payload = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from(header + entries.replaceAll(" ", ""), "hex"),
    artist,
  ]);
  const marker = Buffer.from(`ffe1${toHex(payload.length + 2, 2)}`, "hex");
  return {
    ...file,
    buffer: Buffer.concat([file.buffer.subarray(0, 2), marker, payload, file.buffer.subarray(2)]),
  };
}

/** Returns the JPEG that Photo Preview shows, which is the file that would be uploaded. */
async function readPreviewJpeg(page: Page): Promise<Buffer> {
  const bytes = await page
    .getByRole("img", { name: "Your photo" })
    .evaluate(async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ]);
  return Buffer.from(bytes);
}

async function prepareFile(page: Page, file: PickedFile): Promise<Buffer> {
  await pickLibraryFile(page, file);
  return readPreviewJpeg(page);
}

test("a large photo with EXIF rotation is turned upright once, then downscaled to 1536 px", async ({
  page,
}) => {
  await openTool(page, "Interior");
  const file = addExif(await createJpeg(page, { width: 2048, height: 1536 }), 6);

  const photo = await decodeJpeg(page, await prepareFile(page, file));

  expect(photo).toMatchObject({ width: 1152, height: 1536 });
  // Orientation 6 is a quarter turn clockwise, which moves the dark floor to the left.
  expect(photo.getPixel({ x: 50, y: 100 })[2]).toBeLessThan(photo.getPixel({ x: 1100, y: 100 })[2]! / 2);
});

test("a small photo is not upscaled", async ({ page }) => {
  await openTool(page, "Interior");

  const content = await prepareFile(page, await createJpeg(page, { width: 800, height: 600 }));

  expect(await decodeJpeg(page, content)).toMatchObject({ width: 800, height: 600 });
});

test("a small photo loses its metadata too", async ({ page }) => {
  await openTool(page, "Interior");

  const content = await prepareFile(page, addExif(await createJpeg(page, { width: 800, height: 600 }), 1));

  expect(content.includes(ARTIST_NAME)).toBe(false);
});

test("a file that is not a picture is refused with a message", async ({ page }) => {
  await openTool(page, "Interior");

  await pickLibraryFile(page, {
    name: "room.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("not a JPEG"),
  });

  await expect(page.getByRole("alert")).toContainText("We couldn't open this photo");
});

test("a panorama is refused by name", async ({ page }) => {
  await openTool(page, "Garden");

  await pickLibraryFile(page, await createJpeg(page, { width: 3000, height: 800 }));

  await expect(page.getByRole("alert")).toContainText("This panorama is too long");
});

test("a camera shot opens in Photo Preview", async ({ page }) => {
  await installCamera(page);
  await openTool(page, "Interior");

  await getButton(page, "Camera").click();
  await getButton(page, "Take photo").click();

  expect(await decodeJpeg(page, await readPreviewJpeg(page))).toMatchObject({ width: 960, height: 1280 });
});

test("the photo of an earlier design is offered again", async ({ page, api, signIn }) => {
  await signIn("active");
  await openTool(page, "Paint");
  await chooseLibraryFile(page, await createJpeg(page, { width: 900, height: 700 }));
  await brushArea(page);
  await generatePaintDesign(page, api, { isConsentAsked: true });

  await openTool(page, "Interior");
  await getButton(page, "Recent photo 1").click();

  await expect(page.getByRole("img", { name: "Your photo" })).toHaveJSProperty("naturalWidth", 900);
});
