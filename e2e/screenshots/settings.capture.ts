import type { Page } from "@playwright/test";

import { failRequests } from "../support/accountSteps";
import { test } from "../support/fixtures";
import { getButton } from "../support/photoSteps";

const PASSKEYS = [
  { id: "1", name: "iPhone", createdAt: "2027-01-04T12:00:00Z", lastUsedAt: "2027-01-09T12:00:00Z" },
];

async function openSettings(page: Page, expectedText: string): Promise<void> {
  await page.goto("/settings");
  await page.getByText(expectedText).waitFor();
}

test("signed out", async ({ page, capture }) => {
  await openSettings(page, "Keep your ideas together");
  await capture("settings-signed-out");
});

for (const status of [null, "trialing", "active", "past_due", "canceled", "expired"] as const) {
  test(`with the subscription status ${status}`, async ({ page, api, signIn, capture }) => {
    await signIn(status);
    await openSettings(page, api.email);
    await capture(`settings-${status?.replace("_", "-") ?? "free"}`);
  });
}

test("when the account does not load", async ({ page, signIn, capture }) => {
  await signIn("active");
  await failRequests(page, "/account");
  await openSettings(page, "Can't reach Remaison");
  await capture("settings-load-error");
});

test("the lower groups and the confirmations", async ({ page, signIn, capture }) => {
  await signIn("active");
  await page.route("**/auth/passkey", (route) => route.fulfill({ json: PASSKEYS }));
  await openSettings(page, "iPhone");
  await page.getByText(/^Remaison \d/).evaluate((element) => element.scrollIntoView());
  await capture("settings-about");

  for (const [rowName, captureName] of [
    ["iPhone", "remove-passkey"],
    ["Sign out", "sign-out"],
    ["Delete all designs", "delete-designs"],
    ["Delete account", "delete-account"],
  ]) {
    await page.getByRole("button", { name: rowName }).click();
    await capture(`settings-${captureName}`);
    await getButton(page, "Cancel").click();
    await page.getByRole("dialog").waitFor({ state: "hidden" });
  }
});
