import { readFile } from "node:fs/promises";

import { SPLASH_SCREEN } from "../../app.config";
import { test } from "../support/fixtures";

// The operating system draws this screen before JavaScript runs, so the capture lays out its settings.
test("Splash", async ({ page, capture }) => {
  const { image, imageWidth, backgroundColor } = SPLASH_SCREEN;
  const imageBase64 = await readFile(image, "base64");

  await page.setContent(`
    <meta name="viewport" content="width=device-width">
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
      <img src="data:image/png;base64,${imageBase64}" width="${imageWidth}">
    </body>`);

  await capture("splash");
});
