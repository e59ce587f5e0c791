import { requestPermissionsAsync } from "expo-media-library";

import { devicePhotoLibrary } from "./photoLibrary";

jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn() }));

const requestPermissions = requestPermissionsAsync as jest.Mock;

test("saving asks for write-only access", async () => {
  requestPermissions.mockResolvedValue({ granted: true });

  await devicePhotoLibrary.requestWritePermission();

  expect(requestPermissions).toHaveBeenCalledWith(true);
});

test("a permission granted in Settings after a denial takes effect", async () => {
  requestPermissions.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });

  expect(await devicePhotoLibrary.requestWritePermission()).toBe(false);
  expect(await devicePhotoLibrary.requestWritePermission()).toBe(true);
});
