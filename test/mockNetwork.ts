import type { NetworkState } from "expo-network";

let state: NetworkState = { isConnected: true };
const listeners = new Set<(state: NetworkState) => void>();

export function setNetworkConnected(isConnected: boolean) {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export async function getNetworkStateAsync() {
  return state;
}
