import { enterCode, failRequests, requestCode } from "../support/accountSteps";
import { test } from "../support/fixtures";
import { getButton } from "../support/photoSteps";

test.beforeEach(({ page }) => page.goto("/sign-in"));

test("the e-mail step", async ({ page, api, capture }) => {
  await getButton(page, "Send code").waitFor();
  await capture("sign-in");

  await requestCode(page, "someone@example");
  await capture("sign-in-invalid-email");

  await failRequests(page, "/auth/code/request");
  await requestCode(page, api.email);
  await page.getByText("Can't reach Remaison").waitFor();
  await capture("sign-in-unreachable");

  await failRequests(page, "/auth/code/request", 429, { code: "rate_limited", retryAfter: 600 });
  await requestCode(page, api.email);
  await page.getByText("Please wait").waitFor();
  await capture("sign-in-rate-limited");

  await page.route("**/auth/code/request", () => undefined);
  await requestCode(page, api.email);
  await page.getByText("took too long").waitFor();
  await capture("sign-in-timeout");
});

test("the code step", async ({ page, api, capture }) => {
  const codeField = page.getByLabel("6-digit code");
  await requestCode(page, api.email);
  await codeField.fill("482");
  await capture("sign-in-code");

  await failRequests(page, "/auth/code/verify", 401, { code: "invalid_code", attemptsRemaining: 4 });
  await codeField.fill("482913");
  await page.getByText("wrong or has expired").waitFor();
  await capture("sign-in-wrong-code");

  await failRequests(page, "/auth/code/verify", 401, { code: "invalid_code", attemptsRemaining: 0 });
  await codeField.fill("482914");
  await page.getByText("Too many attempts").waitFor();
  await capture("sign-in-too-many-attempts");
});

test("the passkey offer", async ({ page, api, capture }) => {
  await enterCode(page, api);
  await getButton(page, "Not now").waitFor();
  await capture("sign-in-passkey-offer");
});
