/** @jest-environment node */
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const REPOSITORY_ROOT = path.resolve(__dirname, "..");
const EXPO_CLI = path.join(REPOSITORY_ROOT, "node_modules/expo/bin");

let projectDirectory: string;

function runCli(name: string, cliArguments: string[], cwd: string) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", PASSKEY_RP_ID: "api.example.com" };
  return execFileSync(process.execPath, [path.join(EXPO_CLI, name), ...cliArguments], {
    cwd,
    env,
  }).toString();
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(runCli("autolinking", [command, "--platform", platform, "--json"], REPOSITORY_ROOT));
}

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function parsePermissions(manifest: string) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? []).map((element) => ({
    name: /android:name="[\w.]*?(\w+)"/.exec(element)![1]!,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

function readLibraryManifests() {
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking("resolve", "android").modules;
  const reactNativeModules = Object.values<{ platforms: { android: { sourceDir: string } } }>(
    runAutolinking("react-native-config", "android").dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...reactNativeModules.map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "remaison-prebuild-"));
  for (const name of ["app.config.ts", "package.json"]) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name));
  }
  for (const name of ["assets", "node_modules"]) {
    symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name));
  }
  runCli("cli", ["prebuild", "--no-install"], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test("the Android app and its libraries ask only for permissions that the app uses", () => {
  const manifests = [readProjectFile("android/app/src/main/AndroidManifest.xml"), ...readLibraryManifests()];
  const permissions = manifests.flatMap(parsePermissions);
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const names = permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name));

  expect([...new Set(names)].sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "BILLING",
    "CAMERA",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the storage permissions end at Android 12", () => {
  const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");

  expect(manifest.match(/_EXTERNAL_STORAGE"[^>]*/g)).toEqual([
    expect.stringContaining('maxSdkVersion="32"'),
    expect.stringContaining('maxSdkVersion="32"'),
  ]);
});

test("the Android app keeps its left-to-right layout in every locale", () => {
  expect(readProjectFile("android/app/src/main/AndroidManifest.xml")).toContain('supportsRtl="false"');
});

test("the Android app stays light on a phone in dark mode", () => {
  expect(readProjectFile("android/app/src/main/res/values/strings.xml")).toMatch(
    /expo_system_ui_user_interface_style[^>]*>light</,
  );
});

test("the iOS app explains, in its own words, only permissions that it uses", () => {
  const entries = readProjectFile("ios/Remaison/Info.plist").matchAll(
    /(\w+)UsageDescription<\/key>\s*<string>(\w+)/g,
  );

  expect(Object.fromEntries([...entries].map(([, name, firstWord]) => [name, firstWord]))).toEqual({
    NSCamera: "Remaison",
    NSFaceID: "Remaison",
    NSPhotoLibrary: "Remaison",
    NSPhotoLibraryAdd: "Remaison",
  });
});

test("PASSKEY_RP_ID becomes the iOS app's associated domain", () => {
  expect(readProjectFile("ios/Remaison/Remaison.entitlements")).toContain("webcredentials:api.example.com");
});

test.each([
  ["apple", "AppStoreBillingModule"],
  ["android", "com.remaison.storebilling.PlayBillingModule"],
])("autolinking finds the billing module for %s", (platform, className) => {
  const modules: { packageName: string }[] = runAutolinking("resolve", platform).modules;

  expect(JSON.stringify(modules.find(({ packageName }) => packageName === "store-billing"))).toContain(
    className,
  );
});
