import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import type { ExampleKey } from "@/types/api";
import type { Size } from "@/types/draft";

import type { PickedFile } from "./photoSteps";

export function getExampleDataUrl(exampleKey: ExampleKey): string {
  return `data:image/jpeg;base64,${readFileSync(`assets/examples/${exampleKey}.jpg`, "base64")}`;
}

/** Returns a bundled example, scaled and cropped to `size`, as a file for the picker. */
export async function cropExample(page: Page, exampleKey: ExampleKey, size: Size): Promise<PickedFile> {
  const dataUrl = await page.evaluate(
    async ({ url, width, height }) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const scale = Math.max(width / image.width, height / image.height);
      const [scaledWidth, scaledHeight] = [image.width * scale, image.height * scale];
      const context = canvas.getContext("2d")!;
      context.drawImage(
        image,
        (width - scaledWidth) / 2,
        (height - scaledHeight) / 2,
        scaledWidth,
        scaledHeight,
      );
      return canvas.toDataURL("image/jpeg");
    },
    { url: getExampleDataUrl(exampleKey), ...size },
  );
  return {
    name: `${exampleKey}.jpg`,
    mimeType: "image/jpeg",
    buffer: Buffer.from(dataUrl.split(",")[1]!, "base64"),
  };
}
