const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "fast-check",
  "pure-rand",
  "fast-png",
  "iobuffer",
];

function createProject(platform, testFilePattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["src", "dev", "modules", "test"],
    testMatch: [testFilePattern],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@assets/(.*)$": "<rootDir>/assets/$1",
      "^@dev/(.*)$": "<rootDir>/dev/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
    },
  };
}

module.exports = {
  // The first screen test of a run transforms every route while the cache is cold.
  testTimeout: 240_000,
  // Screens (.tsx) run under both presets. Logic (.ts) does not depend on the platform and runs once.
  projects: [createProject("ios", "**/*.test.{ts,tsx}"), createProject("android", "**/*.test.tsx")],
};
