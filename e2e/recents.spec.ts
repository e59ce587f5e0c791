import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { chooseOptions } from "./support/optionsSteps";
import { chooseExample, getButton } from "./support/photoSteps";
import {
  COASTAL_OPTIONS,
  getDesignCards,
  getSlider,
  getVisibleText,
  longPressCard,
  listCachedFiles,
  shareResult,
  waitUntilCached,
} from "./support/resultSteps";

test.beforeEach(({ signIn }) => signIn("active"));

test("acceptance 9: offline, Generate is disabled with the banner and Recents keeps its thumbnails", async ({
  page,
  api,
  context,
}) => {
  const design = await api.generateDesign();
  await page.goto("/recents");
  await waitUntilCached(page, design.thumbnailKey);
  await page.getByRole("tab", { name: "Create" }).click();
  await page.getByRole("button", { name: /^Garden / }).click();
  await chooseExample(page);

  await context.setOffline(true);
  await chooseOptions(page, "Zen");

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, "Generate")).toBeDisabled();
  await page.evaluate(() => history.go(-3));
  await page.getByRole("tab", { name: "Recents" }).click();
  await expect(getDesignCards(page).locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});

test("with the server unreachable after a restart, an opened design still views and shares", async ({
  page,
  api,
}) => {
  const design = await api.generateDesign();
  await page.goto(`/result/${design.id}`);
  await waitUntilCached(page, design.resultKey, design.thumbnailKey, design.sourcePhotoKey);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.goto("/recents");
  await getDesignCards(page).click();

  await expect(getVisibleText(page, "Can't reach Remaison")).toBeVisible();
  expect((await shareResult(page)).equals(await api.downloadFile(design.resultKey))).toBe(true);
});

test("the banner leaves by itself when the server is back", async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/recents");
  await expect(getVisibleText(page, "Can't reach Remaison")).toBeVisible();

  await page.unrouteAll();

  await expect(getVisibleText(page, "No designs yet")).toBeVisible();
  await expect(getVisibleText(page, "Can't reach Remaison")).toBeHidden();
});

test("a design deleted on another device leaves Recents and the cache", async ({ page, api }) => {
  const deleted = await api.generateDesign();
  await api.generateDesign(COASTAL_OPTIONS);
  await page.goto("/recents");
  await waitUntilCached(page, deleted.thumbnailKey);
  await page.getByRole("tab", { name: "Create" }).click();

  await api.send("DELETE", `/designs/${deleted.id}`);
  await page.getByRole("tab", { name: "Recents" }).click();

  await expect(getDesignCards(page)).toHaveText([/Coastal/]);
  await expect
    .poll(() => listCachedFiles(page))
    .not.toContainEqual(expect.stringContaining(deleted.thumbnailKey!));
});

test("a long press deletes a design", async ({ page, api }) => {
  await api.generateDesign();
  await page.goto("/recents");

  await longPressCard(page, getDesignCards(page));
  await getButton(page, "Delete").click();

  await expect(getVisibleText(page, "No designs yet")).toBeVisible();
  expect(await api.listDesigns()).toEqual([]);
});

for (const [name, damageCache] of [
  ["a corrupt index", async () => localStorage.setItem("design-index", '{"state":{"desi')],
  ["a purged file", async () => void (await caches.delete("pictures-v1"))],
] as const) {
  test(`${name} is fetched again`, async ({ page, api }) => {
    const design = await api.generateDesign();
    await page.goto("/recents");
    await waitUntilCached(page, design.thumbnailKey);
    await page.evaluate(damageCache);

    await page.reload();

    await expect(getDesignCards(page).locator("img")).not.toHaveJSProperty("naturalWidth", 0);
  });
}

test("a throttled download shows the thumbnail first and then the full picture", async ({ page, api }) => {
  const design = await api.generateDesign();
  const resultSize = (await api.downloadFile(design.resultKey)).length;
  await page.goto("/recents");
  await waitUntilCached(page, design.thumbnailKey);
  const devTools = await page.context().newCDPSession(page);
  const conditions = { offline: false, latency: 0, uploadThroughput: -1, downloadThroughput: resultSize / 4 };
  await devTools.send("Network.enable");
  await devTools.send("Network.emulateNetworkConditions", conditions);
  const thumbnailShown = Promise.withResolvers<void>();
  let requestCount = 0;
  await page.route(`**/files/${design.resultKey}`, async (route) => {
    requestCount += 1;
    await thumbnailShown.promise;
    await route.continue();
  });
  const resultImage = getSlider(page).getByRole("img", { name: /^The design/ });

  await getDesignCards(page).click();
  await expect(resultImage).toHaveJSProperty("naturalWidth", 640);
  thumbnailShown.resolve();

  await expect(resultImage).toHaveJSProperty("naturalWidth", design.width);
  expect(requestCount).toBe(1);
});
