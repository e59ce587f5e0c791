import { focusManager, onlineManager } from "@tanstack/react-query";
import { type AxiosInstance, isAxiosError } from "axios";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

import { type ConnectionStatus, useConnectionStore } from "@/stores/connectionStore";

import { type ApiErrorCode, parseApiError } from "./api/apiError";
import { checkHealth, HEALTH_PATH } from "./api/health";

export const CONFIRMATION_DELAY_MS = 1_000;
export const RECOVERY_INTERVAL_MS = 3_000;
const HEARTBEAT_INTERVAL_MS = 60_000;
const CONNECTION_ERROR_CODES: ApiErrorCode[] = ["unreachable", "request_timeout", "service_unavailable"];

async function measureStatus(http: AxiosInstance): Promise<ConnectionStatus> {
  if ((await getNetworkStateAsync()).isConnected === false) return "offline";
  return checkHealth(http).then(
    () => "online",
    () => "unreachable",
  );
}

function publishStatus(status: ConnectionStatus): void {
  useConnectionStore.setState({ status });
  onlineManager.setOnline(status === "online");
}

/**
 * Keeps the connection status and react-query's online and focus state current. Returns a function
 * that stops it. A failure is published only when a second check confirms it, because switching
 * networks and resuming the app both fail a request on a working connection.
 */
export function startConnectionMonitor(http: AxiosInstance): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestCheckId = 0;
  let hasFailed = false;

  function cancelCheck(): void {
    clearTimeout(timer);
    latestCheckId += 1;
  }

  async function runCheck(): Promise<void> {
    cancelCheck();
    const checkId = latestCheckId;
    const status = await measureStatus(http);
    if (checkId !== latestCheckId) return;

    const needsConfirmation = status !== "online" && !hasFailed;
    hasFailed = status !== "online";
    if (!needsConfirmation) publishStatus(status);
    const intervalMs = hasFailed ? RECOVERY_INTERVAL_MS : HEARTBEAT_INTERVAL_MS;
    timer = setTimeout(runCheck, needsConfirmation ? CONFIRMATION_DELAY_MS : intervalMs);
  }

  const interceptorId = http.interceptors.response.use(undefined, (error: unknown) => {
    const isHealthCheck = isAxiosError(error) && error.config?.url === HEALTH_PATH;
    if (!isHealthCheck && !hasFailed && CONNECTION_ERROR_CODES.includes(parseApiError(error).code)) {
      void runCheck();
    }
    throw error;
  });
  const networkSubscription = addNetworkStateListener(() => void runCheck());
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    // iOS is "inactive" under a system prompt, while the app is still visible and running.
    if (appState === "inactive") return;
    focusManager.setFocused(appState === "active");
    hasFailed = false;
    cancelCheck();
    if (appState === "active") void runCheck();
  });
  onlineManager.setEventListener(() => undefined);
  void runCheck();

  return () => {
    cancelCheck();
    http.interceptors.response.eject(interceptorId);
    networkSubscription.remove();
    appStateSubscription.remove();
    onlineManager.setOnline(true);
    focusManager.setFocused(undefined);
  };
}
