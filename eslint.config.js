const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

function createZone(target, forbiddenDirectories) {
  return { target, from: forbiddenDirectories.map((directory) => `./${directory}`) };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "server/", "artwork/", "ios/", "android/", "src/types/api.ts"]),
  expoConfig,
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            createZone("./index.ts", ["dev", "test"]),
            createZone("./src", ["dev", "test", "modules"]),
            createZone("./dev", ["modules"]),
            createZone("./src/components", ["src/app"]),
            createZone("./src/hooks", ["src/app", "src/components"]),
            createZone("./src/{stores,services}/**", ["src/app", "src/components", "src/hooks"]),
            createZone("./src/{utils,config}/**", [
              "src/app",
              "src/components",
              "src/hooks",
              "src/stores",
              "src/services",
            ]),
          ],
        },
      ],
    },
  },
  {
    // A static import of react-native-passkeys would throw in Expo Go.
    files: ["dev/devPasskeys.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
