import { expect, test } from "../support/fixtures";
import {
  blockFileDownloads,
  COASTAL_OPTIONS,
  getDesignCards,
  getVisibleText,
  longPressCard,
  startPaintDesign,
  waitUntilCached,
} from "../support/resultSteps";

const LIST_URL = /\/designs\?/;

test("signed out", async ({ page, capture }) => {
  await page.goto("/recents");
  await expect(getVisibleText(page, "Your designs live here")).toBeVisible();
  await capture("recents-signed-out");
});

test.describe("signed in", () => {
  test.beforeEach(({ signIn }) => signIn("active"));

  test("with designs", async ({ page, api, capture }) => {
    const oldest = await api.generateDesign(COASTAL_OPTIONS, "interior-2");
    await api.generateDesign({ style: "mediterranean" }, "garden-1");
    await api.waitForDesign(await startPaintDesign(api, "#8A9A7B"));
    await api.generateDesign({ style: "craftsman", palette: "earth" }, "exterior-1");
    await api.generateDesign();
    const newest = await api.waitForDesign(await startPaintDesign(api, "#24384F"));
    await page.goto("/recents");
    await waitUntilCached(page, newest.thumbnailKey, oldest.thumbnailKey);
    await capture("recents");

    await longPressCard(page, getDesignCards(page).first());
    await capture("recents-delete");
  });

  test("offline with a placeholder", async ({ page, api, context, capture }) => {
    await blockFileDownloads(page, (await api.generateDesign(COASTAL_OPTIONS)).thumbnailKey);
    const cached = await api.generateDesign();
    await page.goto("/recents");
    await waitUntilCached(page, cached.thumbnailKey);
    await context.setOffline(true);
    await expect(getVisibleText(page, "You're offline")).toBeVisible();
    await capture("recents-offline");
  });

  test("empty", async ({ page, capture }) => {
    await page.goto("/recents");
    await expect(getVisibleText(page, "No designs yet")).toBeVisible();
    await capture("recents-empty");
  });

  test("skeleton", async ({ page, capture }) => {
    await page.route(LIST_URL, () => undefined);
    await page.goto("/recents");
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await capture("recents-skeleton");
  });

  test("load error", async ({ page, capture }) => {
    await page.route(LIST_URL, (route) => route.abort());
    await page.goto("/recents");
    await expect(getVisibleText(page, "We couldn't load your designs")).toBeVisible();
    await capture("recents-load-error");
  });
});
