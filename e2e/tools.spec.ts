import { expect, test } from "./support/fixtures";
import { chooseOptions, generateDesign } from "./support/optionsSteps";
import { chooseExample, markAreaAndContinue, openTool } from "./support/photoSteps";

const TOOL_CASES = [
  {
    name: "Interior",
    choices: ["Kitchen", "Industrial", "Earth"],
    options: { roomType: "kitchen", style: "industrial", palette: "earth" },
  },
  { name: "Exterior", choices: ["Craftsman", "Ocean"], options: { style: "craftsman", palette: "ocean" } },
  { name: "Garden", choices: ["Zen"], options: { style: "zen" } },
  { name: "Furnish", choices: ["Office", "Art Deco"], options: { roomType: "office", style: "art_deco" } },
];

test.beforeEach(({ signIn }) => signIn("active"));

for (const { name, choices, options } of TOOL_CASES) {
  test(`${name} goes from its card to a Result`, async ({ page, api }) => {
    await openTool(page, name);
    await chooseExample(page);
    await chooseOptions(page, ...choices);

    await generateDesign(page);

    expect(await api.listDesigns()).toMatchObject([{ tool: name.toLowerCase(), options }]);
  });
}

test("Paint goes from its card to a Result", async ({ page, api }) => {
  await openTool(page, "Paint");
  await chooseExample(page);
  await markAreaAndContinue(page);
  await chooseOptions(page, "Blues", "Navy", "Satin");

  await generateDesign(page);

  expect(await api.listDesigns()).toMatchObject([
    { tool: "paint", options: { colorHex: "#24384F", finish: "satin" } },
  ]);
});

test("Replace goes from its card to a Result", async ({ page, api }) => {
  await openTool(page, "Replace");
  await chooseExample(page);
  await markAreaAndContinue(page);
  await page.getByLabel("Describe the new piece").fill("  緑のソファ <b> ");

  await generateDesign(page);

  expect(await api.listDesigns()).toMatchObject([
    { tool: "replace", options: { replacementText: "緑のソファ <b>" } },
  ]);
});
