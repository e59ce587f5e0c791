import { registerApp } from "@/registerApp";

// As in Expo Go, neither the passkey nor the billing native module exists under Jest.
jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "127.0.0.1:8081" } }));
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("@/registerApp", () => ({ registerApp: jest.fn() }));

test("the passkey library cannot be imported without its native module", () => {
  expect(() => jest.isolateModules(() => jest.requireActual("react-native-passkeys"))).toThrow(
    /ReactNativePasskeys/,
  );
});

test("without custom native modules, the dev entry starts with passkeys unavailable", () => {
  jest.requireActual("./index");

  expect(jest.mocked(registerApp).mock.lastCall?.[0].passkeys.isSupported).toBe(false);
});
