import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { POLL_INTERVAL_MS } from "@/hooks/useDesign";
import { createRunningDesign } from "@test/designServer";
import { createDesign } from "@test/factories";
import { pressControl } from "@test/pressControl";
import { advanceTime, renderWithDesigns, switchNetwork } from "@test/renderWithDesigns";

const DESIGN_URL = "/designs/design-1";

async function renderGenerating(design = createRunningDesign()) {
  const context = await renderWithDesigns("/generating/design-1", [design]);
  await screen.findByRole("heading");
  return context;
}

test("the title names the job", async () => {
  await renderGenerating();

  expect(screen.getByRole("heading", { name: "Redesigning your bedroom" })).toBeOnTheScreen();
});

test("a queued design says that it is waiting", async () => {
  await renderGenerating(createRunningDesign({ status: "queued" }));

  expect(screen.getByText("Waiting for its turn")).toBeOnTheScreen();
});

test("a poll that finds success opens the Result", async () => {
  const { server, getPathname } = await renderGenerating();

  server.designs = [createDesign()];
  await advanceTime(POLL_INTERVAL_MS + 100);

  await waitFor(() => expect(getPathname()).toBe("/result/design-1"));
});

test("a WebSocket message opens the Result while the server's polls still say running", async () => {
  const { sockets, getPathname } = await renderGenerating();

  await act(() => sockets[0]!.deliver({ type: "design", design: createDesign() }));

  await waitFor(() => expect(getPathname()).toBe("/result/design-1"));
});

test("no toast follows an outcome that the screen has shown", async () => {
  const { server } = await renderGenerating();

  server.designs = [createDesign()];
  await advanceTime(POLL_INTERVAL_MS + 100);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.queryByText("Design ready")).toBeNull();
});

test("no poll starts while a slow one is in flight", async () => {
  const { api } = await renderGenerating();
  api.onGet(/^\/designs\/design-[^/]+$/).reply(() => new Promise(() => undefined));
  api.resetHistory();

  await advanceTime(5 * POLL_INTERVAL_MS);

  expect(api.history.get.filter(({ url }) => url === DESIGN_URL)).toHaveLength(1);
});

test("a deadline that has passed on the phone's clock is not a timeout", async () => {
  await renderGenerating(createRunningDesign({ deadlineAt: "2020-01-01T00:00:00Z" }));

  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(screen.getByText("Working on it")).toBeOnTheScreen();
});

test("a lost connection is shown as reconnecting", async () => {
  await renderGenerating();

  await switchNetwork(false);

  expect(screen.getByText(/^Reconnecting/)).toBeOnTheScreen();
});

test("a design that finished while offline opens on reconnecting", async () => {
  const { server, getPathname } = await renderGenerating();
  await switchNetwork(false);

  server.designs = [createDesign()];
  await switchNetwork(true);

  await waitFor(() => expect(getPathname()).toBe("/result/design-1"));
});

test("the WebSocket closes in the background", async () => {
  const { sockets } = await renderGenerating();

  await act(() => focusManager.setFocused(false));

  expect(sockets[0]!.close).toHaveBeenCalled();
});

test("a design that finished in the background opens on resume", async () => {
  const { server, getPathname } = await renderGenerating();
  await act(() => focusManager.setFocused(false));
  server.designs = [createDesign()];
  await advanceTime(5 * POLL_INTERVAL_MS);

  await act(() => focusManager.setFocused(true));

  await waitFor(() => expect(getPathname()).toBe("/result/design-1"));
});

test.each([
  ["model_error", "That one didn't work out"],
  ["timeout", "This took too long"],
  ["content_refused", "We can't make this design"],
  ["storage_error", "We couldn't store your design"],
] as const)("the failure %s has its own title", async (errorCode, title) => {
  await renderGenerating(createRunningDesign({ status: "failed", errorCode }));

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

test("Retry follows a new design", async () => {
  const { api, getPathname } = await renderGenerating(
    createRunningDesign({ status: "failed", errorCode: "timeout" }),
  );
  api.onPost(`${DESIGN_URL}/regenerate`).reply(201, createRunningDesign({ id: "design-2" }));

  await pressControl("Retry");

  await waitFor(() => expect(getPathname()).toBe("/generating/design-2"));
});

test("Cancel stops the design and goes back", async () => {
  const { api, getPathname } = await renderGenerating();
  api.onPost(`${DESIGN_URL}/cancel`).reply(200, createRunningDesign({ status: "canceled" }));

  await pressControl("Cancel");

  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("Cancel opens the Result of a design that finished first", async () => {
  const { api, getPathname } = await renderGenerating();
  api.onPost(`${DESIGN_URL}/cancel`).reply(200, createDesign());

  await pressControl("Cancel");

  await waitFor(() => expect(getPathname()).toBe("/result/design-1"));
});

test("a Cancel that does not reach the server is shown", async () => {
  const { api } = await renderGenerating();
  api.onPost(`${DESIGN_URL}/cancel`).networkError();

  await pressControl("Cancel");

  expect(await screen.findByText(/Can't reach Remaison/)).toBeOnTheScreen();
});

test("Keep browsing returns to the existing tabs and does not push a second set", async () => {
  const { getPathname } = await renderGenerating();

  await pressControl("Keep browsing");

  expect(getPathname()).toBe("/");
  expect(router.canDismiss()).toBe(false);
});

test.each([
  ["Design ready", createDesign()],
  ["Your design couldn't be made", createRunningDesign({ status: "failed", errorCode: "timeout" })],
])("elsewhere in the app a toast says: %s", async (message, finishedDesign) => {
  const { server } = await renderGenerating();
  await pressControl("Keep browsing");

  server.designs = [finishedDesign];

  expect(await screen.findByText(message, {}, { timeout: 2 * POLL_INTERVAL_MS })).toBeOnTheScreen();
});
