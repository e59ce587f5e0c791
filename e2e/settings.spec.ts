import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getButton } from "./support/photoSteps";

async function confirmSettingsAction(page: Page, rowName: string, confirmName: string): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, rowName).click();
  await page.getByRole("dialog").getByRole("button", { name: confirmName, exact: true }).click();
}

function readPhoneStorage(page: Page) {
  return page.evaluate(async () => ({
    values: JSON.stringify(localStorage),
    fileCount: (await (await caches.open("pictures-v1")).keys()).length,
  }));
}

test.beforeEach(async ({ page, api, signIn }) => {
  await signIn("active");
  await api.generateDesign();
  await page.goto("/recents");
  await expect.poll(async () => (await readPhoneStorage(page)).fileCount).toBeGreaterThan(0);
});

test("signing out leaves no token, design or picture on the phone", async ({ page }) => {
  await confirmSettingsAction(page, "Sign out", "Sign out");

  await expect
    .poll(() => readPhoneStorage(page))
    .toEqual({ values: expect.not.stringMatching(/Token|japandi/), fileCount: 0 });
  await page.getByRole("tab", { name: "Recents" }).click();
  await expect(page.getByText("Japandi")).toHaveCount(0);
});

test("Delete all designs empties Recents and the server's list", async ({ page, api }) => {
  await confirmSettingsAction(page, "Delete all designs", "Delete all");

  await page.getByRole("tab", { name: "Recents" }).click();
  await expect(page.getByText("No designs yet")).toBeVisible();
  expect(await api.listDesigns()).toEqual([]);
});

test("Delete account removes the account while a design is running", async ({ page, api }) => {
  await api.holdModel();
  await api.startDesign({ style: "zen" }, "garden-1");

  await confirmSettingsAction(page, "Delete account", "Delete my account");

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  expect((await api.send("GET", "/account")).status()).toBe(401);
  await api.logIn(null);
  expect(await api.listDesigns()).toEqual([]);
});
