import type { ImageLoadOptions } from "expo-image-manipulator";

export const SaveFormat = { JPEG: "jpeg" };

export const saveImage = jest.fn(async (size: { width: number; height: number }) => ({
  uri: "file:///manipulator/output.jpg",
  ...size,
}));

export const releaseNativeObject = jest.fn();

/** Returns an original photo that the mock decodes at this size. Any other URI fails to decode. */
export function createOriginalPhoto(width: number, height: number) {
  return { uri: `file:///originals/${width}x${height}.heic`, width, height };
}

export const ImageManipulator = {
  manipulate: (uri: string, { maxWidth = Infinity, maxHeight = Infinity }: ImageLoadOptions = {}) => ({
    release: releaseNativeObject,
    async renderAsync() {
      const [width, height] = /(\d+)x(\d+)/.exec(uri)?.slice(1).map(Number) ?? [];
      if (!width || !height) throw new Error(`cannot decode ${uri}`);
      const scale = Math.min(1, maxWidth / width, maxHeight / height);
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return { release: releaseNativeObject, saveAsync: () => saveImage(size) };
    },
  }),
};
