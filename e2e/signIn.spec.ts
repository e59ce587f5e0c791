import { enterCode, requestCode, signInWithCode } from "./support/accountSteps";
import { APP_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/photoSteps";

// The only origin that the dev API accepts passkeys from.
const PASSKEY_ORIGIN = "http://localhost:8081";

test("acceptance 1: a new user signs in and finds no designs in Recents", async ({ page, api }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, "Sign in").click();
  await signInWithCode(page, api);

  await page.getByRole("tab", { name: "Recents" }).click();

  await expect(page.getByText("No designs yet")).toBeVisible();
});

test("an address in capitals signs in to the same account", async ({ page, api }) => {
  await api.logIn("active");
  await page.goto("/sign-in");

  await requestCode(page, ` ${api.email.toUpperCase()} `);
  await page.getByLabel("6-digit code").waitFor();
  await page.getByLabel("6-digit code").fill(await api.getSignInCode());

  await getButton(page, "Not now").click();
  await expect(page.getByLabel("PRO is active")).toBeVisible();
});

test("a code pasted with a space is accepted", async ({ page, api }) => {
  await page.goto("/sign-in");
  await requestCode(page, api.email);
  await page.getByLabel("6-digit code").waitFor();

  await page.getByLabel("6-digit code").fill((await api.getSignInCode()).replace(/^.../, "$& "));

  await expect(getButton(page, "Add a passkey")).toBeVisible();
});

test("an access token that the server rejects is refreshed without signing out", async ({
  page,
  api,
  signIn,
}) => {
  await signIn("active");
  await page.goto("/settings");
  await page.getByText(api.email).waitFor();
  await page.evaluate(() => {
    const tokens = JSON.parse(localStorage.getItem("session-v1")!);
    const accessToken = tokens.accessToken.replace(/[^.]+$/, "invalid-signature");
    localStorage.setItem("session-v1", JSON.stringify({ ...tokens, accessToken }));
  });

  await page.reload();

  await expect(page.getByText(api.email)).toBeVisible();
});

test("a passkey added after a code sign-in signs in without typing", async ({ page, context, api }) => {
  // Playwright answers for that origin from the app under test; nothing connects to the port.
  await context.route(`${PASSKEY_ORIGIN}/**`, async (route) => {
    const url = route.request().url().replace(PASSKEY_ORIGIN, APP_URL);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await context.grantPermissions(["local-network-access"]);
  const devTools = await context.newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto(`${PASSKEY_ORIGIN}/settings`);
  await getButton(page, "Sign in").click();
  await enterCode(page, api);
  await getButton(page, "Add a passkey").click();
  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await getButton(page, "Sign in").click();
  await getButton(page, "Sign in with a passkey").click();

  await expect(page.getByText(api.email)).toBeVisible();
});
