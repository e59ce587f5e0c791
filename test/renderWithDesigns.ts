import { act } from "@testing-library/react-native";

import { CONFIRMATION_DELAY_MS } from "@/services/connectionMonitor";
import type { DesignResponse } from "@/types/api";

import { serveDesigns } from "./designServer";
import { renderApp } from "./renderApp";
import { createTestServices } from "./testServices";

interface RenderOptions {
  user?: "pro" | "lapsed";
  /** Changes the services or the server's responses before the first render. */
  prepare?: (context: ReturnType<typeof createTestServices>) => unknown;
}

/** Renders the app for a signed-in user whose account holds `designs`. */
export async function renderWithDesigns(
  initialUrl: string,
  designs: DesignResponse[],
  { user = "pro", prepare }: RenderOptions = {},
) {
  const context = createTestServices();
  const server = serveDesigns(context.api, designs);
  await prepare?.(context);
  return { ...(await renderApp(initialUrl, { user, context })), server };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function switchNetwork(isConnected: boolean) {
  await act(() => jest.requireMock("expo-network").setNetworkConnected(isConnected));
  await advanceTime(CONFIRMATION_DELAY_MS + 100);
}
