import type { DesignResponse } from "@/types/api";

function getCreationTime(design: DesignResponse): number {
  return Date.parse(design.createdAt);
}

/** Returns both lists as one, newest first. For an id in both, `additions` wins. */
export function mergeDesigns(designs: DesignResponse[], additions: DesignResponse[]): DesignResponse[] {
  const designsById = new Map([...designs, ...additions].map((design) => [design.id, design]));
  return [...designsById.values()].sort(
    (first, second) => getCreationTime(second) - getCreationTime(first) || (first.id < second.id ? 1 : -1),
  );
}

/** Tells whether `fetched`, the start of the server's list, proves for each of `known` that it exists or not. */
export function coversDesigns(fetched: DesignResponse[], known: DesignResponse[]): boolean {
  const fetchedIds = new Set(fetched.map((design) => design.id));
  const oldestFetched = fetched.at(-1);
  const oldestTime = oldestFetched ? getCreationTime(oldestFetched) : Infinity;
  return known.every((design) => fetchedIds.has(design.id) || getCreationTime(design) > oldestTime);
}

function getStorageKeys(design: DesignResponse): (string | null)[] {
  const { resultKey, thumbnailKey, sourcePhotoKey, originalPhotoKey, maskKey } = design;
  return [resultKey, thumbnailKey, sourcePhotoKey, originalPhotoKey, maskKey];
}

/** Returns the storage keys of `removed` that none of `remaining` shares. */
export function findUnusedStorageKeys(removed: DesignResponse[], remaining: DesignResponse[]): string[] {
  const usedKeys = new Set(remaining.flatMap(getStorageKeys));
  const removedKeys = new Set(removed.flatMap(getStorageKeys));
  return [...removedKeys].filter((key): key is string => key !== null && !usedKeys.has(key));
}
