import { create } from "zustand";

export type ConnectionStatus = "online" | "offline" | "unreachable";

export const useConnectionStore = create<{ status: ConnectionStatus }>(() => ({ status: "online" }));
