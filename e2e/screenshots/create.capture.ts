import { test } from "../support/fixtures";
import { chooseLibraryFile, getButton, openTool } from "../support/photoSteps";

test("Create for a visitor", async ({ page, capture }) => {
  await page.goto("/");
  await getButton(page, "Get PRO").waitFor();
  await capture("create-visitor");
});

test("Create for a lapsed subscriber", async ({ page, signIn, capture }) => {
  await signIn("expired");
  await page.goto("/");
  await getButton(page, "Renew PRO").waitFor();
  await capture("create-lapsed");
});

test("Create for a subscriber", async ({ page, api, signIn, capture }) => {
  await signIn("active");
  await page.goto("/");
  await page.getByLabel("PRO is active").waitFor();
  await capture("create-pro");

  await api.holdModel();
  const design = await api.startDesign();
  await page.reload();
  await page.getByRole("progressbar").waitFor();
  await capture("create-design-in-progress");
  await api.sendJson("POST", `/designs/${design.id}/cancel`);
});

test("Create with an unfinished draft", async ({ page, capture }) => {
  await openTool(page, "Garden");
  await chooseLibraryFile(page, "assets/examples/garden-2.jpg");
  await page.goto("/");
  await getButton(page, "Finish your Garden design").waitFor();
  await capture("create-draft");
});

test("Not found", async ({ page, capture }) => {
  await page.goto("/no-such-page");
  await getButton(page, "Go to Create").waitFor();
  await capture("not-found");
});

test("Error boundary", async ({ page, signIn, capture }) => {
  await signIn("active");
  await page.route("**/designs/malformed", (route) =>
    route.fulfill({ json: { id: "malformed", status: "running", options: null } }),
  );
  await page.goto("/generating/malformed");
  await page.getByText("Something went wrong", { exact: true }).waitFor();
  await capture("error-boundary");
});
