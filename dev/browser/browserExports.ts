import type { PhotoLibrary } from "@/services/photoLibrary";
import type { ShareSheet } from "@/services/shareSheet";

declare global {
  /** Set by the browser tests. Saving succeeds by default. */
  var photoLibraryBehavior: "denied" | "failing" | undefined;
}

async function downloadPicture(uri: string, baseName: string): Promise<void> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = baseName;
  link.click();
}

/** Saves to the browser's downloads. */
export const browserPhotoLibrary: PhotoLibrary = {
  requestWritePermission: async () => globalThis.photoLibraryBehavior !== "denied",

  async savePicture(uri) {
    if (globalThis.photoLibraryBehavior === "failing") {
      throw new Error('photoLibraryBehavior is "failing"');
    }
    await downloadPicture(uri, "remaison-saved");
  },
};

/** Downloads the file that a phone would offer in its share sheet. */
export const browserShareSheet: ShareSheet = {
  shareFile: (uri) => downloadPicture(uri, "remaison-shared"),
};
