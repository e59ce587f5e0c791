import Constants from "expo-constants";

const API_PORT = 8000;

export interface DevConfig {
  apiUrl: string;
  isPanelVisible: boolean;
}

declare global {
  /** Set by the browser tests before the page loads. */
  var devConfigOverrides: Partial<DevConfig> | undefined;
}

/** The dev API runs on the machine that serves the bundle. */
function getDevHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : globalThis.location.hostname;
}

export function getDevConfig(): DevConfig {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${getDevHostname()}:${API_PORT}`,
    isPanelVisible: true,
    ...globalThis.devConfigOverrides,
  };
}
