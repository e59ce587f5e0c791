import { fireEvent, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { AppState } from "react-native";

import { useDraftStore } from "@/stores/draftStore";
import { createOriginalPhoto } from "@test/mockImageManipulator";
import { renderApp } from "@test/renderApp";

const mockTakePicture = jest.fn();
const refreshPermission = jest.fn();

jest.mock("expo-image-manipulator", () => jest.requireActual("@test/mockImageManipulator"));
jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    useCameraPermissions: jest.fn(),
    CameraView: function CameraView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

async function renderCamera({ granted = true } = {}) {
  (useCameraPermissions as jest.Mock).mockReturnValue([{ granted }, jest.fn(), refreshPermission]);
  return renderApp("/create/camera");
}

async function pressShutter() {
  await fireEvent(screen.getByTestId("camera"), "cameraReady");
  await fireEvent.press(screen.getByRole("button", { name: "Take photo" }));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockTakePicture.mockResolvedValue(createOriginalPhoto(4032, 3024));
});

test("the shutter is disabled until the camera is ready", async () => {
  await renderCamera();

  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("a shot is downscaled and opens in Photo Preview", async () => {
  await renderCamera();

  await pressShutter();

  await screen.findByText("Use this photo?");
  expect(useDraftStore.getState().photo).toMatchObject({ origin: "camera", width: 1536, height: 1152 });
});

test("the shutter is busy while a shot is taken", async () => {
  mockTakePicture.mockReturnValue(new Promise(() => {}));
  await renderCamera();

  await pressShutter();

  expect(screen.getByRole("button", { name: "Take photo" })).toBeBusy();
});

test("a failed shot says so and leaves the shutter usable", async () => {
  mockTakePicture.mockRejectedValue(new Error("capture failed"));
  await renderCamera();

  await pressShutter();

  await screen.findByText("We couldn't take the photo");
  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("the flash button steps to the next mode", async () => {
  await renderCamera();

  await fireEvent.press(screen.getByRole("button", { name: "Flash: off" }));

  expect(screen.getByTestId("camera")).toHaveProp("flash", "auto");
});

test("a camera that fails to start suggests the library", async () => {
  await renderCamera();

  await fireEvent(screen.getByTestId("camera"), "mountError");

  expect(screen.getByText("No camera available")).toBeOnTheScreen();
});

test("a denied camera offers Open settings", async () => {
  const { services } = await renderCamera({ granted: false });

  await fireEvent.press(screen.getByRole("button", { name: "Open settings" }));

  expect(services.openSettings).toHaveBeenCalled();
});

test("the permission is read again on return from Settings", async () => {
  await renderCamera({ granted: false });

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("active");

  expect(refreshPermission).toHaveBeenCalled();
});
