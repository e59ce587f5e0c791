import type { ExpoConfig } from "expo/config";

const BACKGROUND_COLOR = "#FAFAF7";
const PRIMARY_COLOR = "#17574A";
const APPLICATION_ID = "com.remaison.app";

const config: ExpoConfig = {
  name: "Remaison",
  slug: "remaison",
  scheme: "remaison",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/brand/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/adaptive-icon-monochrome.png",
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    "expo-router",
    [
      "expo-camera",
      {
        cameraPermission: "Remaison uses the camera to photograph the space you want to redesign.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      { photosPermission: "Remaison opens the photo you choose to redesign.", microphonePermission: false },
    ],
    [
      "expo-media-library",
      {
        savePhotosPermission: "Remaison saves the designs you choose to your photos.",
        granularPermissions: [],
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/brand/splash-icon.png", imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
