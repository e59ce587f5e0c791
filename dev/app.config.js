const path = require("node:path");

const { getConfig } = require("expo/config");

const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = getConfig(
  path.resolve(__dirname, ".."),
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  icon: "../assets/brand/icon.png",
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: "single", favicon: "../assets/brand/icon.png" },
};
