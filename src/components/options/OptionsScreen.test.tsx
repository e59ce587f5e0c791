import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { type Draft, startDraft, useDraftStore } from "@/stores/draftStore";
import { grantUploadConsent, usePreferencesStore } from "@/stores/preferencesStore";
import { createDesign, createSourcePhoto } from "@test/factories";
import { setNetworkConnected } from "@test/mockNetwork";
import { pressControl } from "@test/pressControl";
import { renderApp } from "@test/renderApp";
import { advanceTime } from "@test/renderWithDesigns";
import { createTestServices } from "@test/testServices";

const SIZE = { width: 1280, height: 960 };
const COMPLETE_DRAFT: Partial<Draft> = {
  options: { roomType: "bedroom", style: "japandi", palette: "sage" },
};
const LIBRARY_DRAFT: Partial<Draft> = {
  ...COMPLETE_DRAFT,
  photo: { kind: "file", origin: "library", fileName: "draft-photo.jpg", ...SIZE },
};
const STORED_MASK = { kind: "stored", maskId: "mask-1", storageKey: "masks/mask-1.png" } as const;

async function createContext() {
  const context = createTestServices();
  await context.services.files.writeFile("draft-photo.jpg", new Uint8Array([1, 2, 3]), "image/jpeg");
  context.api.onPost(/^\/photos/).reply(201, createSourcePhoto());
  context.api.onPost("/designs").reply(201, createDesign({ status: "queued" }));
  return context;
}

async function renderOptions(draft: Partial<Draft>, options: Parameters<typeof renderApp>[1] = {}) {
  startDraft({ photo: { kind: "example", exampleKey: "interior-1", ...SIZE }, ...draft });
  const app = await renderApp("/create/options", { user: "pro", context: await createContext(), ...options });
  const listRequests = (url: string) => app.api.history.post.filter((request) => request.url === url);
  const listDesignRequests = () => listRequests("/designs").map((request) => JSON.parse(request.data));
  return { ...app, listRequests, listDesignRequests };
}

const getGenerateButton = () => screen.getByRole("button", { name: "Generate" });
const chooseOption = (name: string | RegExp) => fireEvent.press(screen.getByRole("radio", { name }));

describe("choices", () => {
  test("nothing is preselected", async () => {
    await renderOptions({});

    expect(screen.queryAllByRole("radio", { checked: true })).toHaveLength(0);
  });

  test("the footer names what is missing and keeps Generate disabled", async () => {
    await renderOptions({});

    await chooseOption("Bedroom");

    expect(screen.getByText("Choose a style and a palette")).toBeOnTheScreen();
    expect(getGenerateButton()).toBeDisabled();
  });

  test("a choice is saved to the draft", async () => {
    await renderOptions({ tool: "garden" });

    await chooseOption("Zen");

    expect(useDraftStore.getState().options).toEqual({ style: "zen" });
  });

  test("a typed hex is sent normalized", async () => {
    const { listDesignRequests } = await renderOptions({ tool: "paint", mask: STORED_MASK });

    await fireEvent.changeText(screen.getByLabelText("Or enter a hex value"), " a1b2c3");
    await chooseOption(/Satin/);
    await fireEvent.press(getGenerateButton());

    await waitFor(() => expect(listDesignRequests()).toHaveLength(1));
    expect(listDesignRequests()[0].options).toEqual({ colorHex: "#A1B2C3", finish: "satin" });
  });

  test("a generated color becomes a recent color", async () => {
    await renderOptions({
      tool: "paint",
      mask: STORED_MASK,
      options: { colorHex: "#24384F", finish: "matte" },
    });

    await fireEvent.press(getGenerateButton());

    await waitFor(() => expect(usePreferencesStore.getState().recentColors).toEqual(["#24384F"]));
  });

  test("an invalid hex shows the expected form", async () => {
    await renderOptions({ tool: "paint", mask: STORED_MASK });

    await fireEvent.changeText(screen.getByLabelText("Or enter a hex value"), "navy");

    expect(await screen.findByText(/Use six digits/)).toBeOnTheScreen();
  });

  test("a replacement over 200 characters shows the limit", async () => {
    await renderOptions({ tool: "replace", mask: STORED_MASK });

    await fireEvent.changeText(screen.getByLabelText("Describe the new piece"), "a".repeat(201));

    expect(await screen.findByText("At most 200 characters")).toBeOnTheScreen();
  });
});

describe("Generate", () => {
  test("opens Generating for a subscriber", async () => {
    const { getPathname } = await renderOptions(COMPLETE_DRAFT);

    await fireEvent.press(getGenerateButton());

    await waitFor(() => expect(getPathname()).toBe("/generating/design-1"));
  });

  test("opens Sign-in for a visitor without uploading the photo", async () => {
    const { getPathname, api } = await renderOptions(LIBRARY_DRAFT, { user: "visitor" });

    await fireEvent.press(getGenerateButton());

    await waitFor(() => expect(getPathname()).toBe("/sign-in"));
    expect(api.history.post).toHaveLength(0);
  });

  test("opens the Paywall when the server finds no subscription", async () => {
    const { getPathname, api } = await renderOptions(COMPLETE_DRAFT);
    api.onPost("/designs").reply(402, { code: "subscription_required" });

    await fireEvent.press(getGenerateButton());

    await waitFor(() => expect(getPathname()).toBe("/paywall"));
  });

  test("shows the wait in minutes when rate limited", async () => {
    const { api } = await renderOptions(COMPLETE_DRAFT);
    api.onPost("/designs").reply(429, { code: "rate_limited", retryAfter: 130 });

    await fireEvent.press(getGenerateButton());

    expect(await screen.findByText(/Please wait 3 min/)).toBeOnTheScreen();
  });

  test("links to the running design when busy", async () => {
    const { getPathname, api } = await renderOptions(COMPLETE_DRAFT);
    api.onPost("/designs").reply(409, { code: "busy", designId: "design-9" });

    await fireEvent.press(getGenerateButton());
    await fireEvent.press(await screen.findByRole("button", { name: "View" }));

    expect(getPathname()).toBe("/generating/design-9");
  });

  test("repeats the idempotency key after a lost response", async () => {
    const { api, listDesignRequests } = await renderOptions(COMPLETE_DRAFT);
    api.onPost("/designs").reply(504);

    await fireEvent.press(getGenerateButton());
    await screen.findByText(/unavailable/);
    await fireEvent.press(getGenerateButton());

    await waitFor(() => expect(listDesignRequests()).toHaveLength(2));
    const [first, second] = listDesignRequests();
    expect(first.idempotencyKey).toEqual(expect.any(String));
    expect(second.idempotencyKey).toBe(first.idempotencyKey);
  });

  test("is disabled offline", async () => {
    await renderOptions(COMPLETE_DRAFT);

    setNetworkConnected(false);

    await waitFor(() => expect(getGenerateButton()).toBeDisabled(), { timeout: 5000 });
  });

  test("shows no connection error once the phone is back online", async () => {
    const { api } = await renderOptions(COMPLETE_DRAFT);
    api.onPost("/designs").networkError();
    await fireEvent.press(getGenerateButton());
    await screen.findByText(/Can't reach Remaison/);
    setNetworkConnected(false);
    await waitFor(() => expect(getGenerateButton()).toBeDisabled(), { timeout: 5000 });

    setNetworkConnected(true);

    await waitFor(() => expect(getGenerateButton()).toBeEnabled(), { timeout: 5000 });
    expect(screen.queryByText(/Can't reach Remaison/)).toBeNull();
  });
});

describe("leaving the screen after Generate", () => {
  /** Taps Generate and then Edit area, while the server has not answered `heldPath`. */
  async function leaveWhileStarting(heldPath: "/masks" | "/designs") {
    const context = await createContext();
    const response = Promise.withResolvers<void>();
    for (const [path, body] of [
      ["/masks", { id: "mask-1" }],
      ["/designs", createDesign({ status: "queued" })],
    ] as const) {
      context.api.onPost(path).reply(async () => {
        if (path === heldPath) await response.promise;
        return [201, body];
      });
    }
    await context.services.files.writeFile("draft-mask.png", new Uint8Array([1]), "image/png");
    const mask = { kind: "file", fileName: "draft-mask.png" } as const;
    const app = await renderOptions(
      { tool: "replace", mask, options: { replacementText: "sofa" } },
      { context },
    );

    await fireEvent.press(getGenerateButton());
    await waitFor(() => expect(app.listRequests(heldPath)).toHaveLength(1));
    await pressControl("Edit area");
    await act(async () => response.resolve());
    await advanceTime(100);
    return app;
  }

  test("during the upload creates no design", async () => {
    const { listDesignRequests } = await leaveWhileStarting("/masks");

    expect(listDesignRequests()).toHaveLength(0);
  });

  test("during the request does not open Generating over the next screen", async () => {
    const { getPathname } = await leaveWhileStarting("/designs");

    expect(getPathname()).toBe("/create/mask");
  });

  test("leaves Generate working on return", async () => {
    const { getPathname } = await leaveWhileStarting("/masks");

    await pressControl("Back");
    await pressControl("Generate");

    await waitFor(() => expect(getPathname()).toBe("/generating/design-1"));
  });
});

describe("upload", () => {
  test("starts before Generate once the user agrees", async () => {
    const { listRequests } = await renderOptions(LIBRARY_DRAFT);

    await fireEvent.press(await screen.findByRole("button", { name: "Agree and continue" }));

    await waitFor(() => expect(listRequests("/photos")).toHaveLength(1));
  });

  test("does not start when the user declines", async () => {
    const { listRequests } = await renderOptions(LIBRARY_DRAFT);

    await fireEvent.press(await screen.findByRole("button", { name: "Not now" }));

    expect(await screen.findByText(/still only on this phone/)).toBeOnTheScreen();
    expect(listRequests("/photos")).toHaveLength(0);
  });

  test("can be retried after a failure", async () => {
    grantUploadConsent();
    const context = await createContext();
    context.api.resetHandlers();
    context.api.onPost("/photos").replyOnce(503, { code: "storage_error" });
    context.api.onPost("/photos").replyOnce(201, createSourcePhoto());
    const { listRequests } = await renderOptions(LIBRARY_DRAFT, { context });

    await fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

    await waitFor(() => expect(listRequests("/photos")).toHaveLength(2));
    expect(screen.queryByText("Your photo wasn't uploaded")).toBeNull();
  });
});
