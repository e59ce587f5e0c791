import * as fc from "fast-check";

import type { MaskOperation } from "@/types/mask";
import { operationArbitrary, PROPERTY_OPTIONS, RASTER_SIZE } from "@test/maskArbitraries";

import { createHistory, type HistoryAction, reduceHistory } from "./history";
import { applyOperation, createEmptyRaster } from "./raster";

const EMPTY_RASTER = createEmptyRaster(RASTER_SIZE);
const EMPTY_HISTORY = createHistory(EMPTY_RASTER);

const actionsArbitrary = fc.array<HistoryAction>(
  fc.oneof(operationArbitrary, fc.constantFrom({ kind: "undo" as const }, { kind: "redo" as const })),
  { maxLength: 20, size: "max" },
);

function replayOperations(operations: MaskOperation[]) {
  return operations.reduce(applyOperation, EMPTY_RASTER);
}

test("any sequence of edits, undos and redos equals a replay of the operations left in effect", () => {
  const property = fc.property(actionsArbitrary, (actions) => {
    const applied: MaskOperation[] = [];
    let undone: MaskOperation[] = [];
    for (const action of actions) {
      if (action.kind === "undo") undone.push(...applied.splice(-1));
      else if (action.kind === "redo") applied.push(...undone.splice(-1));
      else if (action.kind !== "reset") {
        const raster = replayOperations(applied);
        if (applyOperation(raster, action) === raster) continue;
        applied.push(action);
        undone = [];
      }
    }

    expect(actions.reduce(reduceHistory, EMPTY_HISTORY).raster).toEqual(replayOperations(applied));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("redo reverses undo", () => {
  const property = fc.property(actionsArbitrary, (actions) => {
    const history = actions.reduce(reduceHistory, EMPTY_HISTORY);
    fc.pre(history.undoStack !== null);

    expect(reduceHistory(reduceHistory(history, { kind: "undo" }), { kind: "redo" })).toEqual(history);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("an operation that changes no pixel adds no undo step", () => {
  const stroke = { points: [{ x: 10, y: 10 }], radius: 5 };

  expect(reduceHistory(EMPTY_HISTORY, { kind: "eraser", stroke }).undoStack).toBeNull();
});
