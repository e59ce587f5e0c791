import { expect, type Page } from "@playwright/test";

import type { FakeBillingMode } from "@dev/billing/fakeBillingStore";

import type { DevApi } from "./DevApi";

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

/** From the Sign-in screen, signs in as `api`'s user up to the passkey offer. */
export async function enterCode(page: Page, api: DevApi): Promise<void> {
  await requestCode(page, api.email);
  const codeField = page.getByRole("textbox", { name: "6-digit code" });
  await codeField.waitFor();
  await codeField.fill(await api.getSignInCode());
}

/** From the Sign-in screen, signs in as `api`'s user and declines the passkey. */
export async function signInWithCode(page: Page, api: DevApi): Promise<void> {
  await enterCode(page, api);
  await page.getByRole("button", { name: "Not now" }).click();
}

/** From the Paywall, buys the yearly plan and waits until the Paywall has closed. */
export async function buyYearlyPlan(page: Page): Promise<void> {
  await page.getByRole("radio", { name: /Yearly/ }).click();
  await page.getByRole("button", { name: "Subscribe" }).click();
  await expect(page).not.toHaveURL(/paywall/);
}

/** The mode lasts until the page reloads. */
export async function setBillingMode(page: Page, mode: FakeBillingMode): Promise<void> {
  await page.evaluate((newMode) => globalThis.setFakeBillingMode(newMode), mode);
}

/** Replaces the app's calls to `path` with `status` and `body`, or with a network error. */
export async function failRequests(page: Page, path: string, status?: number, body?: object): Promise<void> {
  await page.route(`**${path}`, (route) => (status ? route.fulfill({ status, json: body }) : route.abort()));
}
