import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";

import { setDraftMask, useDraftStore } from "@/stores/draftStore";
import { encodeMaskPng } from "@/utils/mask/png";
import { applyOperation, createEmptyRaster, isPixelMarked } from "@/utils/mask/raster";
import { FILE_PHOTO, startFileDraft } from "@test/draftFixtures";
import {
  actOnGesture,
  drawStroke,
  getContinueButton,
  layOutCanvas,
  listSpanBoundaries,
  renderMaskEditor,
  startStroke,
  tapCanvas,
} from "@test/maskEditorDriver";
import { pressControl } from "@test/pressControl";

async function renderEditor() {
  return renderMaskEditor({ context: await startFileDraft("replace") });
}

async function setBrushSize(brushSize: number) {
  await fireEvent(screen.getByLabelText("Brush size"), "valueChange", brushSize);
}

describe("coverage", () => {
  test("an empty mask shows a hint and disables Continue", async () => {
    await renderEditor();

    expect(screen.getByText("Brush over the area")).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  test("a mask with the minimum coverage shows a confirmation", async () => {
    await renderEditor();

    await drawStroke();

    expect(screen.getByText("Area marked")).toBeOnTheScreen();
  });

  test("repeated taps at one position stay below the minimum coverage", async () => {
    await renderEditor();
    await setBrushSize(20);

    for (let tapCount = 0; tapCount < 5; tapCount += 1) await tapCanvas({ x: 100, y: 100 });

    expect(screen.getByText("Mark a little more")).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  test("erasing a stroke disables Continue again", async () => {
    await renderEditor();
    await drawStroke();

    await pressControl("Eraser", "radio");
    await drawStroke();

    expect(getContinueButton()).toBeDisabled();
  });

  test.each([
    [["Undo"], false],
    [["Undo", "Redo"], true],
    [["Clear"], false],
    [["Clear", "Undo"], true],
  ])("after a stroke and %j, Continue is enabled: %s", async (buttonNames, isEnabled) => {
    await renderEditor();
    await drawStroke();

    for (const name of buttonNames) await pressControl(name);

    expect(screen.getByRole("button", { name: "Continue", disabled: !isEnabled })).toBeOnTheScreen();
  });
});

describe("gestures", () => {
  test("moving the finger renders nothing", async () => {
    await renderEditor();
    const gesture = await startStroke({ x: 100, y: 100 });
    const renderCanvas = jest.spyOn(jest.requireActual("./MaskCanvas"), "MaskCanvas");

    for (let x = 110; x < 300; x += 10) await actOnGesture(() => gesture.update({ x, y: 100 }));

    expect(renderCanvas).not.toHaveBeenCalled();
  });

  test("a stroke that the system interrupts is kept", async () => {
    await renderEditor();
    const gesture = await startStroke({ x: 100, y: 100 }, { x: 200, y: 100 });

    await actOnGesture(() => gesture.cancel());

    expect(getContinueButton()).toBeEnabled();
  });

  test("the canvas stays outside Android's back gesture zones, and is nearly full width on iOS", async () => {
    await renderEditor();

    expect(screen.getByTestId("mask-canvas")).toHaveStyle({
      marginHorizontal: Platform.OS === "android" ? 40 : 8,
      overflow: "hidden",
    });
  });

  test("a stroke that leaves the canvas on both sides marks the photo from edge to edge", async () => {
    const { readSavedMask } = await renderEditor();
    const gesture = await startStroke({ x: 200, y: 100 }, { x: -30, y: 100 }, { x: 430, y: 100 });
    await actOnGesture(() => gesture.end());

    await pressControl("Continue");

    expect(listSpanBoundaries(await readSavedMask(), 300)).toEqual([0, FILE_PHOTO.width]);
  });

  test("the first finger of a pinch leaves no mark", async () => {
    await renderEditor();
    const gesture = await startStroke({ x: 100, y: 100 }, { x: 104, y: 100 });

    await actOnGesture(() => {
      gesture.update({ x: 200, y: 150, numberOfPointers: 2 });
      gesture.update({ x: 300, y: 150, numberOfPointers: 1 });
      gesture.end();
    });

    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });
});

describe("leaving", () => {
  test("Continue saves the stroke in photo pixels and opens Options", async () => {
    const { getPathname, readSavedMask } = await renderEditor();
    await setBrushSize(80);
    await drawStroke({ x: 100, y: 100 }, { x: 200, y: 100 });

    await pressControl("Continue");

    await waitFor(() => expect(getPathname()).toBe("/create/options"));
    expect(listSpanBoundaries(await readSavedMask(), 300)).toEqual([300 - 120, 600 + 120]);
  });

  test("a failed save shows an error and keeps the strokes", async () => {
    const { services } = await renderEditor();
    jest.spyOn(services.files, "writeFile").mockRejectedValue(new Error("no space left on device"));
    await drawStroke();

    await pressControl("Continue");

    await screen.findByText(/couldn't save the marked area/);
    expect(getContinueButton()).toBeEnabled();
  });

  test("Back asks for confirmation before it discards unsaved strokes", async () => {
    const { getPathname } = await renderEditor();
    await drawStroke();

    await pressControl("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
    expect(getPathname()).toBe("/create/mask");
  });

  test("Discard leaves without saving", async () => {
    const { getPathname } = await renderEditor();
    await drawStroke();
    await pressControl("Back");

    await pressControl("Discard");

    expect(getPathname()).toBe("/");
    expect(useDraftStore.getState().mask).toBeNull();
  });
});

describe("a saved mask", () => {
  const savedRaster = applyOperation(createEmptyRaster(FILE_PHOTO), {
    kind: "brush",
    stroke: { points: [{ x: 1000, y: 700 }], radius: 100 },
  });

  async function openEditorFromOptions() {
    const context = await startFileDraft("replace");
    await context.services.files.writeFile("saved.png", encodeMaskPng(savedRaster), "image/png");
    setDraftMask({ kind: "file", fileName: "saved.png" });
    const app = await renderMaskEditor({ context });
    await waitFor(() => expect(getContinueButton()).toBeEnabled());
    await pressControl("Continue");
    await act(async () => router.navigate("/create/mask"));
    await layOutCanvas();
    await drawStroke();
    await pressControl("Continue");
    await waitFor(() => expect(app.getPathname()).toBe("/create/options"));
    return app;
  }

  test("new strokes add to it", async () => {
    const { readSavedMask } = await openEditorFromOptions();

    const raster = await readSavedMask();

    expect([isPixelMarked(raster, { x: 1000, y: 700 }), isPixelMarked(raster, { x: 450, y: 300 })]).toEqual([
      true,
      true,
    ]);
  });

  test("its file is deleted once the new mask is saved", async () => {
    const { services } = await openEditorFromOptions();

    expect(await services.files.findFile("saved.png")).toBeNull();
  });

  test("Continue returns to the Options screen that opened the editor instead of adding another", async () => {
    await openEditorFromOptions();

    expect(screen.getAllByLabelText("Marking area", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("an editor lower in the stack loads the newer mask", async () => {
    const { readSavedMask } = await openEditorFromOptions();
    await act(async () => router.back());

    await pressControl("Continue");

    expect(isPixelMarked(await readSavedMask(), { x: 450, y: 300 })).toBe(true);
  });

  test("a stored mask that cannot be downloaded offers Retry", async () => {
    const context = await startFileDraft("paint");
    setDraftMask({ kind: "stored", maskId: "mask-1", storageKey: "mask-1.png" });
    jest.spyOn(context.services.pictures, "loadFile").mockRejectedValue(new Error("download failed"));

    await renderMaskEditor({ user: "pro", context });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});
