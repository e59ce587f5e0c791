import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { TOOLS } from "@/config/tools";
import type { DesignResponse } from "@/types/api";
import { mergeDesigns } from "@/utils/designIndex";

export const INDEX_STORAGE_KEY = "design-index";
// Android cannot read an AsyncStorage value over 2 MB, and a design takes about 1 kB.
const MAX_STORED_DESIGNS = 500;
const REQUIRED_TEXT_FIELDS = ["id", "createdAt", "sourcePhotoKey", "resultKey", "thumbnailKey"] as const;

interface StoredIndex {
  /** Succeeded designs, newest first. */
  designs: DesignResponse[];
  /** The design in progress, until its outcome has been shown. */
  trackedDesignId: string | null;
}

interface DesignIndex extends StoredIndex {
  nextCursor: string | null;
  /** Keeps a response that was sent before a deletion from adding the design again. */
  deletedIds: string[];
}

const EMPTY_INDEX: DesignIndex = {
  designs: [],
  trackedDesignId: null,
  nextCursor: null,
  deletedIds: [],
};

function isStoredDesign(design: Partial<DesignResponse> | null): boolean {
  return Boolean(
    design?.options &&
    design.tool &&
    design.tool in TOOLS &&
    REQUIRED_TEXT_FIELDS.every((field) => typeof design[field] === "string"),
  );
}

function isStoredIndex(value: unknown): value is StoredIndex {
  const designs = (value as Partial<StoredIndex> | null | undefined)?.designs;
  return Array.isArray(designs) && designs.every(isStoredDesign);
}

/** The Recents index. It only mirrors the server, so a corrupt or unknown format is dropped and fetched again. */
export const useDesignIndexStore = create<DesignIndex>()(
  persist(() => EMPTY_INDEX, {
    name: INDEX_STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    partialize: ({ designs, trackedDesignId }): StoredIndex => ({
      designs: designs.slice(0, MAX_STORED_DESIGNS),
      trackedDesignId,
    }),
    migrate: (): StoredIndex => EMPTY_INDEX,
    merge: (stored, current) => (isStoredIndex(stored) ? { ...current, ...stored } : current),
  }),
);

export function addIndexedDesigns(additions: DesignResponse[]): void {
  useDesignIndexStore.setState(({ designs, deletedIds }) => ({
    designs: mergeDesigns(designs, additions).filter((design) => !deletedIds.includes(design.id)),
  }));
}

export function removeIndexedDesigns(designIds: string[]): void {
  useDesignIndexStore.setState(({ designs, deletedIds }) => ({
    designs: designs.filter((design) => !designIds.includes(design.id)),
    deletedIds: [...deletedIds, ...designIds],
  }));
}

export function setTrackedDesign(designId: string): void {
  useDesignIndexStore.setState({ trackedDesignId: designId });
}

export function untrackDesign(designId: string): void {
  if (useDesignIndexStore.getState().trackedDesignId === designId) {
    useDesignIndexStore.setState({ trackedDesignId: null });
  }
}
