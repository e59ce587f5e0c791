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
  /** True once a design has started from this photo and mask. */
  isSubmitted: boolean;
}

const EMPTY_DRAFT: Draft = { tool: "interior", photo: null, mask: null, options: {}, isSubmitted: false };

/** The design being composed. It is persisted, because the system may end the app in the background. */
export const useDraftStore = create<Draft>()(
  persist(() => EMPTY_DRAFT, { name: "draft", version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

/** Counts the drafts started since launch, so that a screen can tell that its own was replaced. */
export const useDraftNumberStore = create(() => ({ draftNumber: 0 }));

export function startDraft(draft: Partial<Draft>): void {
  useDraftNumberStore.setState(({ draftNumber }) => ({ draftNumber: draftNumber + 1 }));
  useDraftStore.setState({ ...EMPTY_DRAFT, ...draft });
}

export function clearDraft(): void {
  useDraftStore.setState(EMPTY_DRAFT);
}

/** Also clears the mask, which only fits the photo that it was drawn on. */
export function setDraftPhoto(photo: DraftPhoto): void {
  useDraftStore.setState({ photo, mask: null, isSubmitted: false });
}

export function clearDraftPhoto(): void {
  useDraftStore.setState({ photo: null, mask: null });
}

export function clearDraftMask(): void {
  useDraftStore.setState({ mask: null });
}

export function setDraftMask(mask: DraftMask): void {
  useDraftStore.setState({ mask, isSubmitted: false });
}

export function markDraftSubmitted(): void {
  useDraftStore.setState({ isSubmitted: true });
}

export function setDraftOptions(options: DesignOptions): void {
  useDraftStore.setState({ options });
}

/** Resolves once the draft is in storage: the persist middleware returns its write from `setState`. */
export async function persistDraft(): Promise<void> {
  await useDraftStore.setState({});
}
