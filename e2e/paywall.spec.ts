import type { Page } from "@playwright/test";

import { failRequests, setBillingMode, signInWithCode, buyYearlyPlan } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { chooseOptions } from "./support/optionsSteps";
import { chooseExample, chooseLibraryFile, getButton, openTool } from "./support/photoSteps";

const OPTION_NAMES = ["Bedroom", "Japandi", "Sage"];

async function openPaywallFromSettings(page: Page): Promise<void> {
  await page.goto("/settings");
  await getButton(page, "Get PRO").click();
}

test("acceptance 2: Generate without PRO opens the Paywall with both prices", async ({ page, signIn }) => {
  await signIn(null);
  await openTool(page, "Interior");
  await chooseExample(page);
  await chooseOptions(page, ...OPTION_NAMES);

  await getButton(page, "Generate").click();

  await expect(page.getByRole("radio", { name: /Weekly.*\$5\.99 per week/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: /Yearly.*\$49\.99 per year/ })).toBeVisible();
});

test("a visitor who signs in and subscribes returns to Options with the photo and choices", async ({
  page,
  api,
}) => {
  await openTool(page, "Interior");
  await chooseLibraryFile(page);
  await chooseOptions(page, ...OPTION_NAMES);
  await getButton(page, "Generate").click();

  await signInWithCode(page, api);
  await buyYearlyPlan(page);

  await expect(page).toHaveURL(/\/create\/options/);
  await expect(page.getByText(OPTION_NAMES.join(" · ")).filter({ visible: true })).toBeVisible();
  await expect(page.locator("img[src^='blob:']").filter({ visible: true })).toHaveJSProperty(
    "naturalWidth",
    1024,
  );
});

test("a purchase made while the server is failing is confirmed without a second charge", async ({
  page,
  signIn,
}) => {
  await signIn(null);
  await openPaywallFromSettings(page);
  await failRequests(page, "/subscriptions/sync");
  await getButton(page, "Subscribe").click();
  await expect(page.getByText("Confirming your purchase").filter({ visible: true })).toBeVisible();
  await page.unrouteAll();

  await getButton(page, "Check again").click();

  await expect(page.getByText("PRO free trial · Yearly")).toBeVisible();
});

test("a subscription that expires in the store lapses in the app", async ({ page, signIn }) => {
  await signIn(null);
  await openPaywallFromSettings(page);
  await buyYearlyPlan(page);

  await setBillingMode(page, "expire");

  await expect(page.getByText("PRO has expired")).toBeVisible();
});
