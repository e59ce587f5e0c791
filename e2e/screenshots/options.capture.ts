import type { Locator, Page, Route } from "@playwright/test";

import { cropExample } from "../support/examplePictures";
import { test } from "../support/fixtures";
import { acceptConsent, chooseOptions } from "../support/optionsSteps";
import {
  brushArea,
  chooseExample,
  chooseLibraryFile,
  getButton,
  getPhotoPosition,
  markAreaAndContinue,
  openTool,
} from "../support/photoSteps";

const KEYBOARD_HEIGHT_FRACTION = 0.4;

/** A browser shows no keyboard, so the page shrinks to the space above one. */
async function imitateKeyboard(page: Page, field: Locator): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)) });
  await field.evaluate((element) => {
    // Keeps the counter below the field in view.
    element.style.scrollMarginBottom = "32px";
    element.scrollIntoView({ block: "end" });
  });
}

/** Waits until Options takes touches, because Playwright scrolls a covered control between its attempts. */
async function chooseAfterTransition(page: Page, ...names: string[]): Promise<void> {
  await page.getByRole("button", { name: /^(Change photo|Edit area)$/ }).click({ trial: true });
  await chooseOptions(page, ...names);
}

test("Interior options for a visitor", async ({ page, capture }) => {
  await openTool(page, "Interior");
  await chooseExample(page);
  await capture("options-interior-incomplete");
  await chooseAfterTransition(page, "Living room", "Japandi", "Sage");
  await capture("options-interior-needs-pro");
});

for (const [toolName, ...choices] of [
  ["Exterior", "Farmhouse"],
  ["Garden", "Cottage"],
  ["Furnish", "Bedroom", "Scandinavian"],
] as const) {
  test(`${toolName} options`, async ({ page, capture }) => {
    await openTool(page, toolName);
    await chooseExample(page);
    await chooseAfterTransition(page, ...choices);
    await capture(`options-${toolName.toLowerCase()}`);
  });
}

async function openPaintOptions(page: Page): Promise<void> {
  await openTool(page, "Paint");
  await chooseExample(page);
  const wallPosition = await getPhotoPosition(page, { x: 0.2, y: 0.3 });
  await page.mouse.click(wallPosition.x, wallPosition.y);
  await getButton(page, "Continue").click();
  await getButton(page, "Edit area").waitFor();
}

test("Paint options", async ({ page, capture }) => {
  await openPaintOptions(page);
  await chooseAfterTransition(page, "Forest");
  await capture("options-paint");
  const field = page.getByLabel("Or enter a hex value");
  await field.fill("#12345");
  await chooseAfterTransition(page, "Satin");
  await capture("options-paint-invalid-hex");
  await field.fill("#A1B2C3");
  await imitateKeyboard(page, field);
  await capture("options-paint-keyboard");
});

test("Paint options for a portrait photo", async ({ page, capture }) => {
  await openTool(page, "Paint");
  await chooseLibraryFile(page, await cropExample(page, "paint-2", { width: 720, height: 960 }));
  await markAreaAndContinue(page);
  await capture("options-paint-portrait");
});

test("Paint options with recent colors", async ({ page, capture }) => {
  await page.addInitScript(() => {
    const state = { recentColors: ["#24384F", "#A1B2C3", "#BC6A48", "#8A9A7B"] };
    localStorage.setItem("preferences", JSON.stringify({ state, version: 1 }));
  });
  await openPaintOptions(page);
  await chooseAfterTransition(page, "Recent", "Navy");
  await capture("options-paint-recent");
});

test("Replace options", async ({ page, capture }) => {
  await openTool(page, "Replace");
  await chooseExample(page);
  await brushArea(page, { x: 0.3, y: 0.6 }, { x: 0.7, y: 0.6 });
  await getButton(page, "Continue").click();
  const field = page.getByLabel("Describe the new piece");
  await field.waitFor();
  await capture("options-replace");
  await field.fill("ab");
  await page.getByText("At least 3 characters").scrollIntoViewIfNeeded();
  await capture("options-replace-too-short");
  await field.fill("a deep green velvet sofa ".repeat(9));
  await capture("options-replace-too-long");
  await field.fill("A green velvet sofa");
  await imitateKeyboard(page, field);
  await capture("options-replace-keyboard");
});

test("consent and upload", async ({ page, signIn, capture }) => {
  await signIn("active");
  await openTool(page, "Garden");
  await chooseLibraryFile(page, "assets/examples/garden-2.jpg");
  await getButton(page, "Not now").waitFor();
  await capture("consent");
  await getButton(page, "Not now").click();
  await capture("consent-declined");

  const uploadRoute = Promise.withResolvers<Route>();
  await page.route("**/photos", uploadRoute.resolve);
  await getButton(page, "Review").click();
  await acceptConsent(page);
  await capture("options-uploading");
  await (await uploadRoute.promise).fulfill({ status: 503, json: { code: "storage_error" } });
  await capture("options-upload-failed");
});

test("refused and disconnected", async ({ page, context, signIn, capture }) => {
  await signIn("active");
  await openTool(page, "Interior");
  await chooseExample(page);
  await chooseAfterTransition(page, "Living room", "Japandi", "Sage");

  for (const [name, status, json] of [
    ["busy", 409, { code: "busy", designId: "running" }],
    ["rate-limited", 429, { code: "rate_limited", retryAfter: 240 }],
  ] as const) {
    await page.route("**/designs", (route) => route.fulfill({ status, json }));
    await getButton(page, "Generate").click();
    await capture(`options-${name}`);
  }

  await page.route(/\/(designs|health)/, (route) => route.abort());
  await getButton(page, "Generate").click();
  await page.getByRole("button", { name: "Generate", disabled: true }).waitFor();
  await page.waitForTimeout(2000);
  await capture("options-unreachable");

  await context.setOffline(true);
  await page.getByText("You're offline").filter({ visible: true }).waitFor();
  await capture("options-offline");
});
