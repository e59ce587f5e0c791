import type { DesignMessage, DesignResponse, ReadyMessage } from "@/types/api";

export const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type ServerMessage = ReadyMessage | DesignMessage;

interface DesignSocketOptions {
  apiUrl: string;
  createWebSocket: (url: string) => WebSocket;
  getAccessToken: () => Promise<string | null>;
  /** Called after each connection. Changes from before it were not delivered. */
  onReady: () => void;
  onDesign: (design: DesignResponse) => void;
}

/** Receives the user's status changes, and reconnects with backoff. Returns a function that disconnects. */
export function openDesignSocket(options: DesignSocketOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, "ws")}/ws/designs`;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  async function authenticate(openedSocket: WebSocket): Promise<void> {
    try {
      openedSocket.send(JSON.stringify({ accessToken: await options.getAccessToken() }));
    } catch {
      // The token could not be refreshed. Closing leads to another attempt.
      openedSocket.close();
    }
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === "ready") {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      options.onReady();
    } else if (message.type === "design") {
      options.onDesign(message.design);
    }
  }

  function connect(): void {
    socket = options.createWebSocket(url);
    socket.onopen = () => void authenticate(socket);
    socket.onmessage = (event: MessageEvent<string>) => handleMessage(JSON.parse(event.data));
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
