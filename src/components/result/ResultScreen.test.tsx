import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { POLL_INTERVAL_MS } from "@/hooks/useDesign";
import { startDraft, useDraftStore } from "@/stores/draftStore";
import type { DesignResponse } from "@/types/api";
import { createDatedDesign, createRunningDesign } from "@test/designServer";
import { pressControl } from "@test/pressControl";
import { advanceTime, renderWithDesigns, switchNetwork } from "@test/renderWithDesigns";

const JAPANDI = createDatedDesign(1);
const COASTAL = createDatedDesign(2, {
  options: { roomType: "bedroom", style: "coastal", palette: "ocean" },
});
const PAINT_INPUTS = { tool: "paint", maskId: "mask-1", maskKey: "mask-1.png" } as const;
const NAVY = createDatedDesign(1, { ...PAINT_INPUTS, options: { colorHex: "#24384F", finish: "satin" } });
const SAGE = createDatedDesign(0, { ...PAINT_INPUTS, options: { colorHex: "#8A9A7B", finish: "satin" } });

async function renderResult(designs: DesignResponse[], options?: Parameters<typeof renderWithDesigns>[2]) {
  const context = await renderWithDesigns("/result/design-1", designs, options);
  await screen.findByRole("button", { name: "More actions" });
  return context;
}

describe("the slider", () => {
  test("follows a drag", async () => {
    await renderResult([JAPANDI]);
    await fireEvent(screen.getByRole("adjustable"), "layout", { nativeEvent: { layout: { width: 200 } } });

    await act(() =>
      fireGestureHandler(getByGestureTestId("divider-pan"), [
        { state: State.BEGAN, x: 100 },
        { state: State.ACTIVE, x: 120 },
        { x: 160 },
        { state: State.END, x: 160 },
      ]),
    );

    await waitFor(() => expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 80 }));
  });

  test("is adjustable with a screen reader", async () => {
    await renderResult([JAPANDI]);

    await fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 25 });
  });

  test("compares a later step with the original photo", async () => {
    await renderResult([{ ...JAPANDI, originalPhotoKey: "original.jpg" }]);

    await pressControl("Original photo", "radio");

    await waitFor(() => expect(JSON.stringify(screen.toJSON())).toContain("original.jpg"));
  });
});

test("the design is shown alone when its photo is not on the phone", async () => {
  await renderResult([JAPANDI], {
    prepare: ({ services }) =>
      jest.spyOn(services.files, "downloadFile").mockRejectedValue(new Error("offline")),
  });

  await waitFor(() => expect(screen.queryByRole("adjustable")).toBeNull());
});

describe("saving and sharing", () => {
  test("a double tap on Save adds one local file to the library", async () => {
    const { services } = await renderResult([JAPANDI]);
    const { onClick: tap } = screen.getByRole("button", { name: "Save to photos" }).props;

    await act(() => [tap({}), tap({})]);

    await screen.findByRole("button", { name: "Saved" });
    expect(jest.mocked(services.photoLibrary.savePicture).mock.calls).toEqual([
      [expect.stringMatching(/^file:/)],
    ]);
  });

  test("a denied permission offers Open settings", async () => {
    const { services } = await renderResult([JAPANDI]);
    jest.mocked(services.photoLibrary.requestWritePermission).mockResolvedValue(false);

    await pressControl("Save to photos");
    await pressControl("Open settings");

    expect(services.openSettings).toHaveBeenCalled();
  });

  test("a save that fails although permitted has its own message", async () => {
    const { services } = await renderResult([JAPANDI]);
    jest.mocked(services.photoLibrary.savePicture).mockRejectedValue(new Error("no space"));

    await pressControl("Save to photos");

    expect(await screen.findByText(/We couldn't save this design/)).toBeOnTheScreen();
    expect(screen.queryByText("Open settings")).toBeNull();
  });

  test("the shared file has the result's type and a name without the user's id", async () => {
    const { services } = await renderResult([{ ...JAPANDI, resultKey: "result.png" }]);

    await pressControl("Share");
    await pressControl("Design only");

    await waitFor(() =>
      expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/\/remaison-\w{8}\.png$/),
        "image/png",
      ),
    );
  });

  test("sharing a picture that is not on the phone says so", async () => {
    await renderResult([JAPANDI], {
      prepare: ({ services }) =>
        jest.spyOn(services.files, "downloadFile").mockRejectedValue(new Error("offline")),
    });

    await pressControl("Share");
    await pressControl("Before and after");

    expect(await screen.findByText(/isn't on your phone yet/)).toBeOnTheScreen();
  });
});

describe("refining", () => {
  test("Regenerate follows a new design", async () => {
    const { api, getPathname } = await renderResult([JAPANDI]);
    api.onPost("/designs/design-1/regenerate").reply(201, createRunningDesign({ id: "design-0" }));

    await pressControl("Regenerate");

    await waitFor(() => expect(getPathname()).toBe("/generating/design-0"));
  });

  test("Regenerate is disabled offline", async () => {
    await renderResult([JAPANDI]);

    await switchNetwork(false);

    expect(screen.getByRole("button", { name: "Regenerate" })).toBeDisabled();
  });

  test("Edit options fills the draft with the photo, the mask and the choices", async () => {
    const { getPathname } = await renderResult([NAVY]);

    await pressControl("Edit options");

    expect(getPathname()).toBe("/create/options");
    expect(useDraftStore.getState()).toMatchObject({
      tool: "paint",
      options: NAVY.options,
      photo: { kind: "stored", sourcePhotoId: NAVY.sourcePhotoId },
      mask: { kind: "stored", maskId: "mask-1" },
    });
  });

  test("Keep editing makes the result the photo of another tool", async () => {
    const { getPathname } = await renderResult([JAPANDI]);

    await pressControl("Keep editing");
    await pressControl("Paint");

    expect(getPathname()).toBe("/create/mask");
    expect(useDraftStore.getState().photo).toMatchObject({ kind: "design", storageKey: JAPANDI.resultKey });
  });

  test("the strip switches to another version", async () => {
    await renderResult([JAPANDI, COASTAL]);

    await pressControl("Coastal", "radio");

    expect(await screen.findByRole("heading", { name: "Coastal" })).toBeOnTheScreen();
  });

  test("a comparison needs two versions", async () => {
    await renderResult([JAPANDI, COASTAL]);

    await pressControl("Compare versions");
    await pressControl(/Coastal/, "checkbox");

    expect(screen.getByRole("button", { name: "Share comparison" })).toBeDisabled();
  });
});

describe("Paint", () => {
  test("the hex, the finish and the advice to test a sample are shown", async () => {
    await renderResult([NAVY]);

    expect(screen.getByText("#24384F · Satin finish")).toBeOnTheScreen();
    expect(screen.getByText(/Test a sample/)).toBeOnTheScreen();
  });

  test("a swatch paints the same mask and shows the result in place", async () => {
    const { api, server, getPathname } = await renderResult([NAVY]);
    api.onPost("/designs").reply(() => {
      server.designs = [SAGE, NAVY];
      return [201, createRunningDesign({ id: SAGE.id })];
    });

    await pressControl("Sage", "radio");
    await advanceTime(POLL_INTERVAL_MS + 100);

    await waitFor(() => expect(getPathname()).toBe("/result/design-0"));
    expect(JSON.parse(api.history.post[0]!.data)).toMatchObject({ maskId: "mask-1", options: SAGE.options });
  });

  test("a swatch that was already painted makes no request", async () => {
    const { api, getPathname } = await renderResult([SAGE, NAVY]);
    await screen.findByText("Compare versions");

    await fireEvent.press(screen.getAllByRole("radio", { name: "Sage" })[0]!);

    expect(getPathname()).toBe("/result/design-0");
    expect(api.history.post).toEqual([]);
  });
});

describe("the menu", () => {
  test("a report sends its reason", async () => {
    const { api } = await renderResult([JAPANDI]);
    api.onPost("/designs/design-1/report", { reason: "unsafe", comment: null }).reply(204);

    await pressControl("More actions");
    await pressControl("Report design");
    await pressControl("Unsafe", "radio");
    await pressControl("Send report");

    expect(await screen.findByText(/Your report was sent/)).toBeOnTheScreen();
  });

  test("the next sheet opens only after the menu has closed", async () => {
    await renderResult([JAPANDI]);
    await pressControl("More actions");

    await pressControl("Delete design");
    expect(screen.queryByText("Delete this design?")).toBeNull();

    await screen.findByText("Delete this design?");
    expect(screen.queryByText("Report design", { includeHiddenElements: true })).toBeNull();
  });

  test("a double tap on Delete sends one request", async () => {
    const { api } = await renderResult([JAPANDI]);
    await pressControl("More actions");
    await pressControl("Delete design");
    const { onClick: tap } = (await screen.findByRole("button", { name: "Delete" })).props;

    await act(() => [tap({}), tap({})]);

    await screen.findByText("Design deleted");
    expect(api.history.delete).toHaveLength(1);
  });

  test("deleting removes the cached pictures", async () => {
    const { services } = await renderResult([JAPANDI]);

    await pressControl("More actions");
    await pressControl("Delete design");
    await pressControl("Delete");

    await screen.findByText("Design deleted");
    expect(await services.files.listFiles("")).toEqual([]);
  });
});

test("a design that was deleted elsewhere says so", async () => {
  await renderWithDesigns("/result/design-1", []);

  expect(await screen.findByText("This design is gone")).toBeOnTheScreen();
});

test("going back past a Result skips the screens of the draft that Edit options replaced", async () => {
  startDraft({ tool: "paint", photo: { kind: "example", exampleKey: "paint-1", width: 1280, height: 960 } });
  const { getPathname } = await renderWithDesigns("/create/mask", [JAPANDI]);
  await act(() => router.navigate("/result/design-1"));
  await pressControl("Edit options");

  await pressControl("Back");
  await pressControl("Back");

  await waitFor(() => expect(getPathname()).toBe("/"));
});
