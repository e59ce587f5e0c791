/** Stands in for the server's end of a WebSocket. It connects only when a test calls `accept`. */
class FakeWebSocket {
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn(() => this.onclose?.());

  constructor(readonly url: string) {}

  accept() {
    this.onopen?.();
  }

  deliver(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

export function createFakeWebSockets() {
  const sockets: FakeWebSocket[] = [];
  function createWebSocket(url: string) {
    const socket = new FakeWebSocket(url);
    sockets.push(socket);
    return socket as unknown as WebSocket;
  }
  return { sockets, createWebSocket };
}
