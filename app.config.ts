import type { ExpoConfig } from "expo/config";

const BACKGROUND_COLOR = "#FAFAF7";
const PRIMARY_COLOR = "#17574A";
const APPLICATION_ID = "com.remaison.app";

const CAMERA_TEXT = "Remaison uses the camera when you take a new photo of your home or garden for a design.";
const PHOTOS_TEXT = "Remaison opens the photo you choose, to redesign it.";
const SAVE_TEXT = "Remaison adds the designs you save to your photo library.";
const FACE_ID_TEXT = "Remaison uses Face ID to sign you in with your passkey.";

// Declared by Expo's template or by a library, for features that the app does not call.
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

export const SPLASH_SCREEN = {
  image: "./assets/brand/splash-icon.png",
  imageWidth: 200,
  backgroundColor: BACKGROUND_COLOR,
};

// The domain that serves /.well-known/apple-app-site-association; the server reads the same variable.
const passkeyDomain = process.env.PASSKEY_RP_ID;

const config: ExpoConfig = {
  name: "Remaison",
  slug: "remaison",
  scheme: "remaison",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/brand/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the Recents index and the draft off the phone.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/adaptive-icon-monochrome.png",
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    "expo-router",
    ["expo-splash-screen", SPLASH_SCREEN],
    // The app is in English. Android would mirror its layout, but not its transforms, for a right-to-left locale.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      { cameraPermission: CAMERA_TEXT, photosPermission: PHOTOS_TEXT, microphonePermission: false },
    ],
    [
      "expo-media-library",
      { photosPermission: PHOTOS_TEXT, savePhotosPermission: SAVE_TEXT, granularPermissions: [] },
    ],
    // react-native-passkeys checks that Face ID is available before it opens the system's sheet.
    ["expo-secure-store", { faceIDPermission: FACE_ID_TEXT }],
  ],
};

export default config;
