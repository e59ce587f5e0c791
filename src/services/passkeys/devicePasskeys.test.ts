import { get } from "react-native-passkeys";

import { devicePasskeys } from "./devicePasskeys";

jest.mock("react-native-passkeys", () => ({ isSupported: () => true, get: jest.fn() }));

test.each([
  ["iOS", Object.assign(new Error("The operation couldn't be completed."), { code: "ERR_USER_CANCELLED" })],
  ["Android", Object.assign(new Error("UserCancelled"), { code: "Passkey Get" })],
  ["a browser", Object.assign(new Error("The operation was not allowed."), { name: "NotAllowedError" })],
])("a cancellation on %s resolves to null", async (_, error) => {
  jest.mocked(get).mockRejectedValue(error);

  expect(await devicePasskeys.getCredential({ challenge: "challenge" })).toBeNull();
});

test("any other failure rejects", async () => {
  jest.mocked(get).mockRejectedValue(new Error("NoCredentials"));

  await expect(devicePasskeys.getCredential({ challenge: "challenge" })).rejects.toThrow("NoCredentials");
});
