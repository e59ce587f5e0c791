import { expect, test } from "./support/fixtures";
import { acceptConsent, chooseOptions, generateDesign } from "./support/optionsSteps";
import { chooseLibraryFile, getButton, openTool } from "./support/photoSteps";

const CARD_LABEL = "Finish your Garden design";

test.beforeEach(async ({ page, signIn }) => {
  await signIn("active");
  await openTool(page, "Garden");
  await chooseLibraryFile(page);
  await acceptConsent(page);
  await chooseOptions(page, "Zen");
});

test("a draft reopens from Create after a restart", async ({ page }) => {
  await page.goto("/");

  await getButton(page, CARD_LABEL).click();

  await expect(page.getByRole("radio", { name: "Zen" })).toBeChecked();
});

test("Create does not offer a draft that has become a design", async ({ page }) => {
  await generateDesign(page);

  await getButton(page, "Back").click();

  await expect(page.getByLabel("PRO is active")).toBeVisible();
  await expect(getButton(page, CARD_LABEL)).toBeHidden();
});
