import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import * as ImagePicker from "expo-image-picker";

import { startDraft, useDraftStore } from "@/stores/draftStore";
import { createSourcePhoto } from "@test/factories";
import { createOriginalPhoto, releaseNativeObject, saveImage } from "@test/mockImageManipulator";
import { pressControl } from "@test/pressControl";
import { renderApp } from "@test/renderApp";
import { createTestServices } from "@test/testServices";

jest.mock("expo-image-manipulator", () => jest.requireActual("@test/mockImageManipulator"));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const requestPermission = ImagePicker.requestMediaLibraryPermissionsAsync as jest.Mock;
const launchPicker = jest.mocked(ImagePicker.launchImageLibraryAsync);
const getPendingResult = jest.mocked(ImagePicker.getPendingResultAsync);

function createPickerResult(asset = createOriginalPhoto(4032, 3024)) {
  return { canceled: false as const, assets: [asset] };
}

/** Keeps the picker open until the returned function is called. */
function deferPicker() {
  const { promise, resolve } = Promise.withResolvers<ImagePicker.ImagePickerResult>();
  launchPicker.mockReturnValue(promise);
  return () => act(async () => resolve(createPickerResult()));
}

async function pickPhoto(asset?: ReturnType<typeof createOriginalPhoto>) {
  launchPicker.mockResolvedValue(createPickerResult(asset));
  await pressControl("Photo library");
}

beforeEach(() => {
  jest.clearAllMocks();
  requestPermission.mockResolvedValue({ granted: true, accessPrivileges: "all" });
  getPendingResult.mockResolvedValue(null);
});

describe("examples and recent photos", () => {
  test("a visitor opens an example of the draft's tool in Photo Preview", async () => {
    startDraft({ tool: "garden" });
    const { getPathname } = await renderApp("/create/source");

    await pressControl("Example 2");

    expect(getPathname()).toBe("/create/preview");
    expect(useDraftStore.getState().photo).toMatchObject({ kind: "example", exampleKey: "garden-2" });
  });

  test("a recent photo is reused by its server id", async () => {
    const context = createTestServices();
    context.api.onGet("/photos").reply(200, { items: [createSourcePhoto({ id: "photo-7" })] });
    await renderApp("/create/source", { user: "pro", context });

    await pressControl("Recent photo 1");

    expect(useDraftStore.getState().photo).toMatchObject({ kind: "stored", sourcePhotoId: "photo-7" });
  });

  test.each([
    ["interior", 1],
    ["paint", 0],
  ] as const)("the %s showcase has %i Illustration tags", async (tool, tagCount) => {
    startDraft({ tool });
    await renderApp("/create/source");

    expect(screen.queryAllByText("Illustration")).toHaveLength(tagCount);
  });
});

describe("preparation", () => {
  test("a large photo is downscaled to 1536 px and opens in Photo Preview", async () => {
    await renderApp("/create/source");

    await pickPhoto(createOriginalPhoto(3024, 4032));

    await screen.findByText("Use this photo?");
    expect(useDraftStore.getState().photo).toMatchObject({ origin: "library", width: 1152, height: 1536 });
  });

  test("a small photo is re-encoded at its own size", async () => {
    await renderApp("/create/source");

    await pickPhoto(createOriginalPhoto(800, 600));

    await screen.findByText("Use this photo?");
    expect(saveImage).toHaveBeenCalledWith({ width: 800, height: 600 });
  });

  test("the picker's full-size copy is deleted", async () => {
    const { services } = await renderApp("/create/source");
    const importFile = jest.spyOn(services.files, "importFile");
    const original = createOriginalPhoto(4032, 3024);

    await pickPhoto(original);

    await screen.findByText("Use this photo?");
    const [fileName] = importFile.mock.calls.find(([, uri]) => uri === original.uri)!;
    expect(await services.files.findFile(fileName)).toBeNull();
  });

  test("both native image objects are released", async () => {
    await renderApp("/create/source");

    await pickPhoto();

    await waitFor(() => expect(releaseNativeObject).toHaveBeenCalledTimes(2));
  });

  test.each([
    ["Photo too small", createOriginalPhoto(640, 480)],
    ["This panorama is too long", createOriginalPhoto(8000, 2000)],
    ["We couldn't open this photo", { uri: "file:///originals/hdr.heic", width: 4032, height: 3024 }],
  ])("a refused photo shows %j and stays out of the draft", async (message, asset) => {
    await renderApp("/create/source");

    await pickPhoto(asset);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(useDraftStore.getState().photo).toBeNull();
  });
});

describe("permissions", () => {
  test("a denied library offers Open settings", async () => {
    requestPermission.mockResolvedValue({ granted: false, accessPrivileges: "none" });
    const { services } = await renderApp("/create/source");

    await pickPhoto();
    await pressControl("Open settings");

    expect(services.openSettings).toHaveBeenCalled();
    expect(launchPicker).not.toHaveBeenCalled();
  });

  test("permission granted in Settings after a denial takes effect on the next tap", async () => {
    requestPermission.mockResolvedValueOnce({ granted: false, accessPrivileges: "none" });
    await renderApp("/create/source");
    await pickPhoto();
    await screen.findByText("Photo access is off");

    await pickPhoto();

    expect(await screen.findByText("Use this photo?")).toBeOnTheScreen();
  });

  test("limited access counts as granted, and the user picks once", async () => {
    requestPermission.mockResolvedValue({ granted: false, accessPrivileges: "limited" });
    await renderApp("/create/source");

    await pickPhoto();

    await screen.findByText("Use this photo?");
    expect(launchPicker).toHaveBeenCalledTimes(1);
  });

  test("a denied camera is explained inline", async () => {
    (jest.spyOn(Camera, "requestCameraPermissionsAsync") as jest.Mock).mockResolvedValue({ granted: false });
    const { getPathname } = await renderApp("/create/source");

    await pressControl("Camera");

    expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
    expect(getPathname()).toBe("/create/source");
  });
});

describe("the picker", () => {
  test("progress shows from the moment it opens", async () => {
    deferPicker();
    await renderApp("/create/source");

    void pressControl("Photo library");

    expect(await screen.findByRole("button", { name: "Preparing…" })).toBeBusy();
  });

  test("closing it without a photo shows no error", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    await renderApp("/create/source");

    await pressControl("Photo library");

    expect(await screen.findByRole("button", { name: "Photo library" })).toBeEnabled();
    expect(screen.queryByText("We couldn't open this photo")).toBeNull();
  });

  test("a photo that arrives after the user left is dropped", async () => {
    const closePicker = deferPicker();
    const { getPathname } = await renderApp("/create/source");
    void pressControl("Photo library");
    await screen.findByText("Preparing…");
    await pressControl("Back");

    await closePicker();

    expect(getPathname()).toBe("/");
    expect(useDraftStore.getState().photo).toBeNull();
  });

  test("the draft is in storage before it opens", async () => {
    startDraft({ tool: "exterior" });
    await renderApp("/create/source");
    await AsyncStorage.removeItem("draft");
    let storedDraft: string | null = null;
    launchPicker.mockImplementation(async () => {
      storedDraft = await AsyncStorage.getItem("draft");
      return { canceled: true, assets: null };
    });

    await pressControl("Photo library");

    await waitFor(() => expect(storedDraft).toContain('"tool":"exterior"'));
  });

  test("a photo picked while Android had ended the app opens at the next start", async () => {
    getPendingResult.mockResolvedValue(createPickerResult());

    await renderApp("/");

    expect(await screen.findByText("Use this photo?")).toBeOnTheScreen();
  });

  test("an error from before Android ended the app is shown at the next start", async () => {
    getPendingResult.mockResolvedValue({ code: "ERR_FAILED_TO_READ_FILE", message: "read failed" });

    await renderApp("/");

    expect(await screen.findByText("We couldn't open this photo")).toBeOnTheScreen();
  });
});
