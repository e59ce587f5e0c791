import type { Page } from "@playwright/test";

import type { DesignResponse } from "@/types/api";

import type { DevApi } from "../support/DevApi";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/photoSteps";
import { getVisibleText, waitUntilCached } from "../support/resultSteps";

const ELAPSED_MS = 12_000;

/** Shows a finished design in another state, which keeps the worker free. Returns a function that ends the state. */
async function openGenerating(
  page: Page,
  api: DevApi,
  state: Partial<DesignResponse>,
): Promise<() => Promise<void>> {
  const design = await api.generateDesign();
  const url = `${API_URL}/designs/${design.id}`;
  const json = { ...design, createdAt: new Date(Date.now() - ELAPSED_MS).toISOString(), ...state };
  await page.route(url, (route) => route.fulfill({ json }));
  await page.goto(`/generating/${design.id}`);
  await waitUntilCached(page, design.sourcePhotoKey);
  return () => page.unroute(url);
}

test.beforeEach(({ signIn }) => signIn("active"));

test("queued", async ({ page, api, capture }) => {
  await openGenerating(page, api, { status: "queued" });
  await capture("generating-queued");
});

test("running, reconnecting and announced elsewhere", async ({ page, api, context, capture }) => {
  const finishDesign = await openGenerating(page, api, { status: "running" });
  await capture("generating-running");

  await context.setOffline(true);
  await expect(getVisibleText(page, /^Reconnecting/)).toBeVisible();
  await capture("generating-reconnecting");

  await context.setOffline(false);
  await getButton(page, "Keep browsing").click();
  await finishDesign();
  await expect(getVisibleText(page, "Design ready")).toBeVisible();
  await capture("generating-toast");
});

for (const errorCode of ["model_error", "timeout", "content_refused", "storage_error"] as const) {
  test(`failed with ${errorCode}`, async ({ page, api, capture }) => {
    await openGenerating(page, api, { status: "failed", errorCode });
    await capture(`generating-${errorCode.replace("_", "-")}`);
  });
}
