import type { WebSocketRoute } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getButton } from "./support/photoSteps";
import { getSlider, getVisibleText, openResult } from "./support/resultSteps";

const RUNNING_TITLE = "Redesigning your bedroom";
const SOCKET_URL = /\/ws\/designs$/;

test.beforeEach(({ signIn }) => signIn("active"));

test("a reload in mid-generation comes back to the design", async ({ page, api }) => {
  await page.goto("/");
  await api.holdModel();
  const design = await api.startDesign();
  await page.goto(`/generating/${design.id}`);
  await expect(getVisibleText(page, RUNNING_TITLE)).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, RUNNING_TITLE)).toBeVisible();
  await api.releaseModel();

  await expect(getSlider(page)).toBeVisible();
});

test("a design that finished while the app was closed is announced at the next start", async ({
  page,
  api,
}) => {
  await api.holdModel();
  const design = await api.startDesign();
  await page.goto("/");
  await expect(getButton(page, RUNNING_TITLE)).toBeVisible();
  await page.goto("about:blank");
  await api.releaseModel();
  await api.waitForDesign(design);

  await page.goto("/");
  await getButton(page, "View").click();

  await expect(page).toHaveURL(`/result/${design.id}`);
});

test("polling delivers the result while the WebSocket keeps dropping", async ({ page, api }) => {
  await page.routeWebSocket(SOCKET_URL, (socket) => socket.close());
  await page.goto("/");
  await api.holdModel();
  await page.goto(`/generating/${(await api.startDesign()).id}`);
  await expect(getVisibleText(page, RUNNING_TITLE)).toBeVisible();

  await api.releaseModel();

  await expect(getSlider(page)).toBeVisible();
});

test("a dropped WebSocket reconnects and delivers the result while polls hang", async ({ page, api }) => {
  const readySockets: WebSocketRoute[] = [];
  await page.routeWebSocket(SOCKET_URL, (socket) => {
    socket.connectToServer().onMessage((message) => {
      if (JSON.parse(String(message)).type === "ready") readySockets.push(socket);
      socket.send(message);
    });
  });
  await openResult(page, await api.generateDesign());
  await expect.poll(() => readySockets).toHaveLength(1);
  await readySockets[0]!.close();
  await expect.poll(() => readySockets).toHaveLength(2);
  await page.route(/\/designs\/[\w-]{36}$/, () => undefined);
  await api.holdModel();
  await getButton(page, "Regenerate").click();
  await page.waitForURL(/\/generating\//);

  await api.releaseModel();

  await expect(page).toHaveURL(/\/result\//);
});

test("Retry after a failure ends on a Result", async ({ page, api }) => {
  await api.setModel(0, "model_error");
  await page.goto(`/generating/${(await api.generateDesign()).id}`);
  await api.setModel(0);

  await getButton(page, "Retry").click();

  await expect(getSlider(page)).toBeVisible();
});

test("Cancel ends the design on the server", async ({ page, api }) => {
  await openResult(page, await api.generateDesign());
  await api.holdModel();
  await getButton(page, "Regenerate").click();
  await page.waitForURL(/\/generating\//);
  const designId = page.url().split("/").at(-1);

  await getButton(page, "Cancel").click();

  await expect(page).toHaveURL(/\/result\//);
  expect(await api.sendJson("GET", `/designs/${designId}`)).toMatchObject({ status: "canceled" });
});
