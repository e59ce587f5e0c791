import { createDesign } from "@test/factories";
import { createFakeWebSockets } from "@test/fakeWebSockets";

import { FIRST_RECONNECT_DELAY_MS, openDesignSocket } from "./designSocket";

jest.useFakeTimers();

function openSocket(getAccessToken = async () => "token") {
  const { sockets, createWebSocket } = createFakeWebSockets();
  const handlers = { onReady: jest.fn(), onDesign: jest.fn() };
  const close = openDesignSocket({
    apiUrl: "https://127.0.0.1:1",
    createWebSocket,
    getAccessToken,
    ...handlers,
  });
  return { sockets, close, ...handlers };
}

test("the access token is the first message and is not in the address", async () => {
  const [socket] = openSocket().sockets;

  socket!.accept();
  await jest.advanceTimersByTimeAsync(0);

  expect(socket!.url).toBe("wss://127.0.0.1:1/ws/designs");
  expect(socket!.send).toHaveBeenCalledWith('{"accessToken":"token"}');
});

test("a status change reaches onDesign", () => {
  const { sockets, onDesign } = openSocket();

  sockets[0]!.deliver({ type: "design", design: createDesign() });

  expect(onDesign).toHaveBeenCalledWith(createDesign());
});

test("the delay before reconnecting doubles after each failed attempt", () => {
  const { sockets } = openSocket();
  sockets[0]!.close();
  jest.advanceTimersByTime(FIRST_RECONNECT_DELAY_MS);
  sockets[1]!.close();

  jest.advanceTimersByTime(FIRST_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(FIRST_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(3);
});

test("a failed token refresh leads to another attempt", async () => {
  const { sockets } = openSocket(() => Promise.reject(new Error("refresh failed")));

  sockets[0]!.accept();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

test("a socket that the app closes does not reconnect", () => {
  const { sockets, close } = openSocket();

  close();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
