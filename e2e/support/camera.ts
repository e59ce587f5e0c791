import type { Page } from "@playwright/test";

interface CameraOptions {
  /** A picture for the camera to see, as a data URL. The default is a gray frame. */
  pictureUrl?: string;
  /** The number of `getUserMedia` calls that succeed. Later ones reject. */
  streamCount?: number;
}

/** Replaces the browser's camera with a 960x1280 canvas stream. Call it before the page loads. */
export async function installCamera(page: Page, options: CameraOptions = {}): Promise<void> {
  await page.addInitScript(({ pictureUrl, streamCount = Infinity }) => {
    let callCount = 0;
    navigator.mediaDevices.getUserMedia = async () => {
      callCount += 1;
      if (callCount > streamCount) throw new DOMException("no video source", "NotReadableError");
      const canvas = Object.assign(document.createElement("canvas"), { width: 960, height: 1280 });
      const context = canvas.getContext("2d")!;
      const picture = Object.assign(new Image(), pictureUrl && { src: pictureUrl });
      setInterval(() => {
        context.fillStyle = "gray";
        context.fillRect(0, 0, canvas.width, canvas.height);
        const width = (picture.naturalWidth * canvas.height) / picture.naturalHeight;
        context.drawImage(picture, (canvas.width - width) / 2, 0, width, canvas.height);
      }, 200);
      return canvas.captureStream();
    };
  }, options);
}
