import AsyncStorage from "@react-native-async-storage/async-storage";

import type { FileStore } from "./fileStore";

export const CACHE_FILE_PREFIX = "cache-";
export const USAGE_STORAGE_KEY = "picture-usage-v1";

/** The size in bytes of each cached file by name, from least to most recently used. */
export type CacheUsage = Map<string, number>;

async function readUsageOrder(): Promise<unknown[]> {
  try {
    const fileNames: unknown = JSON.parse((await AsyncStorage.getItem(USAGE_STORAGE_KEY)) ?? "[]");
    return Array.isArray(fileNames) ? fileNames : [];
  } catch {
    // A corrupt order costs only the choice of what to evict first.
    return [];
  }
}

/** The directory decides which files exist. Those that the stored order lacks count as the oldest. */
export async function loadUsage(files: FileStore): Promise<CacheUsage> {
  const ranks = new Map((await readUsageOrder()).map((fileName, index) => [fileName, index]));
  const entries = (await files.listFiles(CACHE_FILE_PREFIX))
    .sort((first, second) => (ranks.get(first.fileName) ?? -1) - (ranks.get(second.fileName) ?? -1))
    .map(({ fileName, sizeBytes }) => [fileName, sizeBytes] as const);
  return new Map(entries);
}

export async function saveUsage(usage: CacheUsage): Promise<void> {
  await AsyncStorage.setItem(USAGE_STORAGE_KEY, JSON.stringify([...usage.keys()]));
}

/**
 * Marks `fileName` as the most recently used, removes the least recently used entries until the rest
 * fit in `maxSizeBytes`, and returns their names. `fileName` itself is never removed.
 */
export function recordUse(
  usage: CacheUsage,
  fileName: string,
  sizeBytes: number,
  maxSizeBytes: number,
): string[] {
  usage.delete(fileName);
  let totalBytes = [...usage.values()].reduce((sum, size) => sum + size, sizeBytes);
  const evictedNames: string[] = [];
  for (const [oldestName, oldestSizeBytes] of usage) {
    if (totalBytes <= maxSizeBytes) break;
    usage.delete(oldestName);
    evictedNames.push(oldestName);
    totalBytes -= oldestSizeBytes;
  }
  usage.set(fileName, sizeBytes);
  return evictedNames;
}
