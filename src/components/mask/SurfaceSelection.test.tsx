import { screen, waitFor } from "@testing-library/react-native";

import { EXAMPLE_SURFACES } from "@/config/exampleSelections";
import { EXAMPLE_SIZE } from "@/config/examples";
import { startDraft } from "@/stores/draftStore";
import { grantUploadConsent } from "@/stores/preferencesStore";
import type { Size } from "@/types/draft";
import type { Point } from "@/types/mask";
import { encodeMaskPng } from "@/utils/mask/png";
import { applyOperation, createEmptyRaster } from "@/utils/mask/raster";
import { FILE_PHOTO, startFileDraft } from "@test/draftFixtures";
import { createSourcePhoto } from "@test/factories";
import {
  drawStroke,
  getContinueButton,
  listSpanBoundaries,
  renderMaskEditor,
  tapCanvas,
} from "@test/maskEditorDriver";
import { setNetworkConnected } from "@test/mockNetwork";
import { pressControl } from "@test/pressControl";

const SELECTION_PATH = "/photos/photo-1/selection";

function createDiscPng(size: Size, center: Point, radius = 100) {
  return encodeMaskPng(
    applyOperation(createEmptyRaster(size), { kind: "brush", stroke: { points: [center], radius } }),
  );
}

/** The server responds to each tap with a disc around it. */
async function renderSignedIn({ hasConsent = true } = {}) {
  const context = await startFileDraft("paint");
  if (hasConsent) grantUploadConsent();
  context.api.onPost("/photos").reply(201, createSourcePhoto());
  context.api
    .onPost(SELECTION_PATH)
    .reply(({ data }) => [200, createDiscPng(FILE_PHOTO, JSON.parse(data)).buffer]);
  return renderMaskEditor({ user: "free", context });
}

async function selectSurfaceAt(position: Point) {
  await tapCanvas(position);
  await waitFor(() => expect(getContinueButton()).toBeEnabled());
}

describe("on the user's photo", () => {
  test("each tap adds the server's surface at that photo pixel", async () => {
    const { readSavedMask } = await renderSignedIn();

    await selectSurfaceAt({ x: 100, y: 100 });
    await selectSurfaceAt({ x: 300, y: 100 });
    await pressControl("Continue");

    expect(listSpanBoundaries(await readSavedMask(), 300)).toEqual([200, 400, 800, 1000]);
  });

  test("the photo is uploaded once for all taps", async () => {
    const { api } = await renderSignedIn();

    await selectSurfaceAt({ x: 100, y: 100 });
    await selectSurfaceAt({ x: 300, y: 100 });

    expect(api.history.post.map(({ url }) => url)).toEqual(["/photos", SELECTION_PATH, SELECTION_PATH]);
  });

  test("Undo removes a selection", async () => {
    await renderSignedIn();
    await selectSurfaceAt({ x: 100, y: 100 });

    await pressControl("Undo");

    expect(getContinueButton()).toBeDisabled();
  });

  test("a drag brushes instead of selecting", async () => {
    const { api } = await renderSignedIn();

    await drawStroke();

    expect(getContinueButton()).toBeEnabled();
    expect(api.history.post).toHaveLength(0);
  });

  test("Continue waits for a selection in progress", async () => {
    const { api } = await renderSignedIn();
    api.onPost(SELECTION_PATH).reply(() => new Promise(() => {}));
    await drawStroke();

    await tapCanvas({ x: 300, y: 200 });

    await screen.findByText("Finding the edges…");
    expect(getContinueButton()).toBeDisabled();
  });

  test("nothing is uploaded when consent is declined", async () => {
    const { api } = await renderSignedIn({ hasConsent: false });
    await tapCanvas({ x: 100, y: 100 });

    await pressControl("Not now");

    await screen.findByText(/Select needs to upload your photo/);
    expect(api.history.post).toHaveLength(0);
  });

  test("a rate limit error shows the retry delay", async () => {
    const { api } = await renderSignedIn();
    const body = new TextEncoder().encode(JSON.stringify({ code: "rate_limited", retryAfter: 100 }));
    api.onPost(SELECTION_PATH).reply(429, body.buffer, { "content-type": "application/json" });

    await tapCanvas({ x: 100, y: 100 });

    expect(await screen.findByText(/Please wait 2 min.*The brush still works/)).toBeOnTheScreen();
  });

  test("signed out, Select leads to Sign-in", async () => {
    const { getPathname } = await renderMaskEditor({ context: await startFileDraft("paint") });

    await pressControl("Select", "radio");
    await pressControl("Sign in");

    expect(getPathname()).toBe("/sign-in");
  });

  test("offline, Select shows the reason and the brush still works", async () => {
    setNetworkConnected(false);
    await renderSignedIn();
    await pressControl("Select", "radio");

    await drawStroke();

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(getContinueButton()).toBeEnabled();
  });
});

describe("on a Paint example", () => {
  const center = { x: 640, y: 480 };

  function renderExample() {
    const surfaces = [100, 200].map((radius) => Buffer.from(createDiscPng(EXAMPLE_SIZE, center, radius)));
    jest.replaceProperty(
      EXAMPLE_SURFACES,
      "paint-1",
      surfaces.map((png) => png.toString("base64")),
    );
    startDraft({ tool: "paint", photo: { kind: "example", exampleKey: "paint-1", ...EXAMPLE_SIZE } });
    return renderMaskEditor({ user: "visitor" });
  }

  test("a visitor's tap marks the first bundled surface that contains it", async () => {
    const { readSavedMask } = await renderExample();

    await selectSurfaceAt({ x: 200, y: 150 });
    await pressControl("Continue");

    expect(listSpanBoundaries(await readSavedMask(), center.y)).toEqual([540, 740]);
  });

  test("a visitor's tap outside every bundled surface shows a notice", async () => {
    await renderExample();

    await tapCanvas({ x: 10, y: 10 });

    expect(await screen.findByText(/No wall there/)).toBeOnTheScreen();
  });
});
