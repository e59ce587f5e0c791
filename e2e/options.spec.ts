import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { acceptConsent, chooseOptions, generateDesign } from "./support/optionsSteps";
import {
  chooseExample,
  chooseLibraryFile,
  createJpeg,
  getButton,
  markAreaAndContinue,
  openTool,
} from "./support/photoSteps";

function recordPosts(page: Page, path: string): string[] {
  const urls: string[] = [];
  page.on("request", (request) => {
    if (request.method() === "POST" && new URL(request.url()).pathname === path) urls.push(request.url());
  });
  return urls;
}

async function openCompleteOptions(page: Page): Promise<void> {
  await openTool(page, "Garden");
  await chooseExample(page);
  await chooseOptions(page, "Zen");
}

test.beforeEach(({ signIn }) => signIn("active"));

test("acceptance 3: a library photo becomes a Japandi bedroom that is first in Recents", async ({
  page,
  api,
}) => {
  await api.generateDesign({ style: "zen" }, "garden-1");
  await openTool(page, "Interior");
  await chooseLibraryFile(page);
  await acceptConsent(page);
  await chooseOptions(page, "Bedroom", "Japandi", "Sage");

  await generateDesign(page);

  await expect(page.getByRole("slider")).toBeVisible();
  await page.goto("/recents");
  await expect(page.getByRole("button", { name: /Japandi|Zen/ })).toHaveText([/Japandi/, /Zen/]);
});

test("acceptance 4: Generate is disabled in Interior until a style is chosen", async ({ page }) => {
  await openTool(page, "Interior");
  await chooseExample(page);

  await chooseOptions(page, "Bedroom", "Sage");
  await expect(getButton(page, "Generate")).toBeDisabled();

  await chooseOptions(page, "Japandi");
  await expect(getButton(page, "Generate")).toBeEnabled();
});

test("acceptance 6: a replacement of two characters shows the minimum length", async ({ page }) => {
  await openTool(page, "Replace");
  await chooseExample(page);
  await markAreaAndContinue(page);

  await page.getByLabel("Describe the new piece").fill("ab");

  await expect(page.getByText("At least 3 characters")).toBeVisible();
});

test("acceptance 7: a request while another device's design runs is busy and shows a wait message", async ({
  page,
  api,
}) => {
  await openCompleteOptions(page);
  await api.holdModel();
  const runningDesign = await api.startDesign();

  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === "POST" && candidate.url().endsWith("/designs"),
  );
  await getButton(page, "Generate").click();

  expect(await (await response).json()).toMatchObject({ code: "busy", designId: runningDesign.id });
  await expect(page.getByText(/Please wait for it to finish/)).toBeVisible();
  await api.sendJson("POST", `/designs/${runningDesign.id}/cancel`);
});

test("acceptance 8: a double tap on Generate creates one design", async ({ page, api }) => {
  await openCompleteOptions(page);
  const designRequests = recordPosts(page, "/designs");

  await getButton(page, "Generate").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await page.waitForURL(/\/result\//);

  expect(designRequests).toHaveLength(1);
  expect(await api.listDesigns()).toHaveLength(1);
});

test("a second design of the same photo does not upload it again", async ({ page }) => {
  const uploads = recordPosts(page, "/photos");
  await openTool(page, "Garden");
  await chooseLibraryFile(page);
  await acceptConsent(page);
  await chooseOptions(page, "Zen");
  await generateDesign(page);

  await getButton(page, "Edit options").click();
  await chooseOptions(page, "Desert");
  await generateDesign(page);

  expect(uploads).toHaveLength(1);
});

test("an upload that outlasts the 15 s request timeout shows progress and completes", async ({
  page,
  api,
}) => {
  const UPLOAD_SECONDS = 18;
  await openTool(page, "Garden");
  await chooseLibraryFile(page, await createJpeg(page, { width: 1536, height: 1152, hasNoise: true }));
  const sizeBytes = await page
    .getByAltText("Your photo")
    .last()
    .evaluate(async (image: HTMLImageElement) => (await (await fetch(image.src)).blob()).size);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.enable");
  await devTools.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 50,
    downloadThroughput: -1,
    uploadThroughput: sizeBytes / UPLOAD_SECONDS,
  });

  await acceptConsent(page);
  await expect(page.getByRole("progressbar", { name: "Uploading your photo" })).toHaveAttribute(
    "aria-valuenow",
    /^[1-9]\d$/,
  );
  await chooseOptions(page, "Zen");
  await generateDesign(page);

  expect(await api.listDesigns()).toHaveLength(1);
});

test("a failed upload is retried with the choices intact", async ({ page, api }) => {
  await page.route("**/photos", (route) =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 503, json: { code: "storage_error" } })
      : route.fallback(),
  );
  await openTool(page, "Garden");
  await chooseLibraryFile(page);
  await acceptConsent(page);
  await chooseOptions(page, "Zen");
  await expect(page.getByText("Your photo wasn't uploaded")).toBeVisible();

  await page.unroute("**/photos");
  await getButton(page, "Retry").click();
  await generateDesign(page);

  expect(await api.listDesigns()).toMatchObject([{ options: { style: "zen" } }]);
});
