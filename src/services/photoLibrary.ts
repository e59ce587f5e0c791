import { Asset, requestPermissionsAsync } from "expo-media-library";

export interface PhotoLibrary {
  /** Asks the system each time, because the user can change the answer in Settings. */
  requestWritePermission(): Promise<boolean>;
  savePicture(uri: string): Promise<void>;
}

export const devicePhotoLibrary: PhotoLibrary = {
  async requestWritePermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly)).granted;
  },

  async savePicture(uri) {
    await Asset.create(uri);
  },
};
