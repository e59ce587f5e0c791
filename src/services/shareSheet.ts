import { shareAsync } from "expo-sharing";

import type { ImageMimeType } from "./files/fileStore";

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile(uri: string, mimeType: ImageMimeType): Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
