import type { Page } from "@playwright/test";

import { failRequests, setBillingMode } from "../support/accountSteps";
import { test } from "../support/fixtures";
import { chooseOptions } from "../support/optionsSteps";
import { chooseExample, getButton, openTool } from "../support/photoSteps";

const CLOCK_LEAD_MS = 10_000;
const RENDER_MS = 100;

async function openPaywall(page: Page): Promise<void> {
  await page.goto("/");
  await getButton(page, "Get PRO").click();
  await page.getByRole("radio", { name: /Yearly/ }).waitFor();
}

async function pressAndWait(page: Page, buttonName: string, expectedText: string): Promise<void> {
  await getButton(page, buttonName).click();
  await page.getByText(expectedText).waitFor();
}

test.beforeEach(({ signIn }) => signIn(null));

test("over the draft's photo", async ({ page, capture }) => {
  await openTool(page, "Garden");
  await chooseExample(page);
  await chooseOptions(page, "Zen");
  await getButton(page, "Generate").click();
  await page.getByRole("radio", { name: /Weekly/ }).click();
  await capture("paywall-draft-photo");
});

test("the store's answers", async ({ page, capture }) => {
  await openPaywall(page);
  await capture("paywall");

  await pressAndWait(page, "Restore", "Nothing to restore");
  await capture("paywall-nothing-to-restore");

  await setBillingMode(page, "fail");
  await pressAndWait(page, "Subscribe", "didn't go through");
  await capture("paywall-failed");

  await setBillingMode(page, "cancel");
  await getButton(page, "Subscribe").click();
  await getButton(page, "Subscribe").waitFor();
  await capture("paywall-canceled");

  await setBillingMode(page, "pending");
  await pressAndWait(page, "Subscribe", "Your payment is pending");
  await capture("paywall-pending");
});

test("the server's answers", async ({ page, capture }) => {
  await openPaywall(page);
  await failRequests(page, "/subscriptions/sync", 409, { code: "subscription_in_use" });
  await pressAndWait(page, "Subscribe", "Used by another account");
  await capture("paywall-in-use");

  const syncRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route("**/subscriptions/sync", (route) => resolve(() => route.abort()));
  });
  await getButton(page, "Subscribe").click();
  await capture("paywall-purchasing");

  const abortSync = await syncRoute;
  await abortSync();
  await page.getByText("Confirming your purchase").waitFor();
  await capture("paywall-confirming");
});

test("without plans", async ({ page, capture }) => {
  await page.clock.install();
  await page.goto("/");
  await getButton(page, "Get PRO").waitFor();
  await setBillingMode(page, "unavailable");
  await getButton(page, "Get PRO").click();
  await page.getByText("Plans are unavailable").waitFor();
  await capture("paywall-plans-unavailable");

  // The fake store answers after a timer, which the paused clock holds back.
  await page.clock.pauseAt(Date.now() + CLOCK_LEAD_MS);
  await getButton(page, "Retry").click();
  await page.clock.runFor(RENDER_MS);
  await capture("paywall-loading");
});
