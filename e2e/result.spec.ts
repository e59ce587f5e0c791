import { expect, test } from "./support/fixtures";
import { chooseOptions, generateDesign } from "./support/optionsSteps";
import { getButton, markAreaAndContinue } from "./support/photoSteps";
import {
  COASTAL_OPTIONS,
  exportPicture,
  getDesignCards,
  getSlider,
  getVisibleText,
  openResult,
  samplePicture,
  shareResult,
  startPaintDesign,
} from "./support/resultSteps";

const WHITE = [255, 255, 255];

test.beforeEach(({ signIn }) => signIn("active"));

test("acceptance 10: with photo permission denied, Save offers Open settings and Share works", async ({
  page,
  api,
}) => {
  const design = await api.generateDesign();
  await page.addInitScript(() => (globalThis.photoLibraryBehavior = "denied"));
  await openResult(page, design);

  await getButton(page, "Save to photos").click();

  await expect(getButton(page, "Open settings")).toBeVisible();
  expect((await shareResult(page)).equals(await api.downloadFile(design.resultKey))).toBe(true);
});

test("acceptance 11: a deleted design leaves Recents and its file is not found", async ({ page, api }) => {
  const design = await api.generateDesign();
  await page.goto("/recents");
  await getDesignCards(page).click();

  await getButton(page, "More actions").click();
  await getButton(page, "Delete design").click();
  await getButton(page, "Delete").click();

  await expect(getVisibleText(page, "No designs yet")).toBeVisible();
  expect((await api.send("GET", `/files/${design.resultKey}`)).status()).toBe(404);
});

test("acceptance 12: after a lapse a design opens and shares, and Regenerate opens the Paywall", async ({
  page,
  api,
}) => {
  const design = await api.generateDesign();
  await api.logIn("expired");
  await openResult(page, design);

  expect((await shareResult(page)).equals(await api.downloadFile(design.resultKey))).toBe(true);
  await getButton(page, "Regenerate").click();

  await expect(page).toHaveURL(/\/paywall/);
});

test("Save to photos stores the full result", async ({ page, api }) => {
  const design = await api.generateDesign();
  await openResult(page, design);

  const savedFile = await exportPicture(page, "Save to photos");

  expect(savedFile.equals(await api.downloadFile(design.resultKey))).toBe(true);
});

test("dragging moves the slider", async ({ page, api }) => {
  await openResult(page, await api.generateDesign());
  const { x, y, width, height } = (await getSlider(page).boundingBox())!;

  await getSlider(page).hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 5, y + height / 2, { steps: 6 });
  await page.mouse.up();

  await expect(getSlider(page)).toHaveAttribute("aria-valuenow", "20");
});

test("a pinch zooms the picture inside the full-screen modal", async ({ page, api }) => {
  await openResult(page, await api.generateDesign());
  await getButton(page, "View full screen").click();
  const picture = page.getByRole("dialog").getByRole("img", { name: /^The design/ });
  await expect(picture).toBeVisible();
  const devTools = await page.context().newCDPSession(page);

  for (let spread = 20; spread <= 140; spread += 10) {
    await devTools.send("Input.dispatchTouchEvent", {
      type: spread === 20 ? "touchStart" : "touchMove",
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 196 + side * spread, y: 426 })),
    });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect.poll(async () => (await picture.boundingBox())!.width).toBeGreaterThan(1.5 * 393);
});

test("the before and after picture holds two different panels", async ({ page, api }) => {
  await openResult(page, await api.generateDesign());

  const sharedFile = await shareResult(page, "Before and after");

  const { width, colors } = await samplePicture(page, sharedFile, [
    [0.5, 0.3],
    [0.5, 0.745],
  ]);
  expect(width).toBe(1536);
  expect(new Set([WHITE, ...colors].map(String)).size).toBe(3);
});

test("Compare versions shares one picture of the chosen versions", async ({ page, api }) => {
  await api.generateDesign(COASTAL_OPTIONS);
  await openResult(page, await api.generateDesign());
  await getButton(page, "Compare versions").click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["AJapandi", "BCoastal"]);

  const sharedFile = await exportPicture(page, "Share comparison");

  const { colors } = await samplePicture(page, sharedFile, [
    [0.5, 0.28],
    [0.5, 0.73],
  ]);
  expect(new Set([WHITE, ...colors].map(String)).size).toBe(3);
});

test("Regenerate makes a second design with the same options", async ({ page, api }) => {
  const design = await api.generateDesign();
  await openResult(page, design);

  await getButton(page, "Regenerate").click();

  await page.waitForURL((url) => url.pathname.startsWith("/result/") && !url.pathname.includes(design.id));
  expect(await api.listDesigns()).toMatchObject([{ options: design.options }, { id: design.id }]);
});

test("Edit options reuses the mask", async ({ page, api }) => {
  const design = await api.waitForDesign(await startPaintDesign(api, "#24384F"));
  await openResult(page, design);

  await getButton(page, "Edit options").click();
  await chooseOptions(page, "Gloss");
  await generateDesign(page);

  const [edited] = await api.listDesigns();
  expect(edited).toMatchObject({ maskId: design.maskId, options: { colorHex: "#24384F", finish: "gloss" } });
});

test("a swatch repaints the same mask without leaving the Result", async ({ page, api }) => {
  const design = await api.waitForDesign(await startPaintDesign(api, "#24384F"));
  await openResult(page, design);

  await chooseOptions(page, "Ochre");

  await expect(getVisibleText(page, "#C8922A · Matte finish")).toBeVisible();
  expect(await api.listDesigns()).toMatchObject([{ maskId: design.maskId }, { id: design.id }]);
});

test("Keep editing chains three tools and still compares with the original photo", async ({ page, api }) => {
  const restyled = await api.generateDesign();
  await openResult(page, restyled);

  await getButton(page, "Keep editing").click();
  await getButton(page, "Paint").click();
  await markAreaAndContinue(page);
  await chooseOptions(page, "Blues", "Navy", "Satin");
  await generateDesign(page);
  await getButton(page, "Keep editing").click();
  await getButton(page, "Replace").click();
  await markAreaAndContinue(page);
  await page.getByLabel("Describe the new piece").fill("Brass floor lamp");
  await generateDesign(page);
  await chooseOptions(page, "Original photo");

  const [replaced, painted] = await api.listDesigns();
  expect(painted).toMatchObject({ tool: "paint", parentDesignId: restyled.id });
  expect(replaced).toMatchObject({ parentDesignId: painted!.id, originalPhotoKey: restyled.sourcePhotoKey });
  await expect(getSlider(page)).toContainText("Original");
});
