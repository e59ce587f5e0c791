import { act, fireEvent, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { useDraftStore } from "@/stores/draftStore";
import type { MaskRaster, Point } from "@/types/mask";
import { decodeMaskPng } from "@/utils/mask/png";
import { isPixelMarked } from "@/utils/mask/raster";

import { renderApp } from "./renderApp";

/** Renders the editor with a 400x300 viewport, in which a point is 3 pixels of the fixtures' photo. */
export async function renderMaskEditor(options: Parameters<typeof renderApp>[1]) {
  const app = await renderApp("/create/mask", options);
  await layOutCanvas();

  async function readSavedMask() {
    const { photo, mask } = useDraftStore.getState();
    if (mask?.kind !== "file") {
      throw new Error(`expected a mask file in the draft, got ${JSON.stringify(mask)}`);
    }
    return decodeMaskPng(await app.services.files.readFile(mask.fileName), photo!);
  }
  return { ...app, readSavedMask };
}

export async function layOutCanvas() {
  await fireEvent(await screen.findByLabelText("Marking area"), "layout", {
    nativeEvent: { layout: { width: 400, height: 300 } },
  });
}

/** Runs gesture events, then the microtasks through which worklets call React. Fake timers defer those. */
export async function actOnGesture(fireEvents: () => void) {
  await act(async () => {
    fireEvents();
    jest.runAllTicks();
  });
}

/** Puts a finger down at the first point and moves it through the others, without lifting it. */
export async function startStroke(start: Point, ...positions: Point[]) {
  const gesture = createGestureController("mask-stroke");
  await actOnGesture(() => {
    gesture.begin({ ...start });
    gesture.activate({ ...start });
    positions.forEach((position) => gesture.update({ ...position }));
  });
  return gesture;
}

export async function drawStroke(start = { x: 100, y: 100 }, end = { x: 200, y: 100 }) {
  const gesture = await startStroke(start, end);
  await actOnGesture(() => gesture.end());
}

export function tapCanvas(position: Point) {
  return drawStroke(position, position);
}

export function getContinueButton() {
  return screen.getByRole("button", { name: "Continue" });
}

/** Returns the columns of row `y` at which a marked span starts or ends. */
export function listSpanBoundaries(raster: MaskRaster, y: number) {
  const columns = Array.from({ length: raster.width + 1 }, (_, x) => x);
  return columns.filter((x) => isPixelMarked(raster, { x, y }) !== isPixelMarked(raster, { x: x - 1, y }));
}
