import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { DesignOptions, Tool } from "@/types/api";
import type { DraftMask, DraftPhoto } from "@/types/draft";

export interface Draft {
  tool: Tool;
  photo: DraftPhoto | null;
  mask: DraftMask | null;
  options: DesignOptions;
}

const EMPTY_DRAFT: Draft = { tool: "interior", photo: null, mask: null, options: {} };

/** The design being composed. It is persisted because Android may end the app while the picker is open. */
export const useDraftStore = create<Draft>()(
  persist(() => EMPTY_DRAFT, { name: "draft", version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

export function startDraft(draft: Partial<Draft>): void {
  useDraftStore.setState({ ...EMPTY_DRAFT, ...draft });
}

export function clearDraft(): void {
  useDraftStore.setState(EMPTY_DRAFT);
}

/** Also clears the mask, which only fits the photo that it was drawn on. */
export function setDraftPhoto(photo: DraftPhoto): void {
  useDraftStore.setState({ photo, mask: null });
}

export function clearDraftPhoto(): void {
  useDraftStore.setState({ photo: null, mask: null });
}

export function clearDraftMask(): void {
  useDraftStore.setState({ mask: null });
}

export function setDraftMask(mask: DraftMask): void {
  useDraftStore.setState({ mask });
}

export function setDraftOptions(options: DesignOptions): void {
  useDraftStore.setState({ options });
}

/** Resolves once the draft is in storage: the persist middleware returns its write from `setState`. */
export async function persistDraft(): Promise<void> {
  await useDraftStore.setState({});
}
