import { z } from 'zod';

import type { FileCache } from '../../platform/adapters';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface CachedResponse<Data> {
  fetchedAtMs: number;
  data: Data;
}

/** Raise it when a cached response changes shape; files of another version are ignored. */
const CACHE_VERSION = 1;

const cacheFileSchema = z.object({
  version: z.literal(CACHE_VERSION),
  fetchedAtMs: z.number(),
  data: z.looseObject({ attributions: z.array(z.unknown()) }),
});

function getFilePrefix({ lat, lon }: Coordinates): string {
  return `${lat}_${lon}_`;
}

export function getCacheFileName(coordinates: Coordinates, kind: string): string {
  return `${getFilePrefix(coordinates)}${kind}.json`;
}

/** Null when the file is missing or corrupt; the next response replaces it. */
export function readCachedResponse<Data>(
  fileCache: FileCache,
  fileName: string,
): CachedResponse<Data> | null {
  try {
    const text = fileCache.read(fileName);
    if (text === null) return null;
    const { fetchedAtMs, data } = cacheFileSchema.parse(JSON.parse(text));
    return { fetchedAtMs, data: data as Data };
  } catch {
    return null;
  }
}

export function writeCachedResponse(fileCache: FileCache, fileName: string, data: unknown) {
  try {
    fileCache.write(
      fileName,
      JSON.stringify({ version: CACHE_VERSION, fetchedAtMs: Date.now(), data }),
    );
  } catch {
    // A full disk must not hide a response that has arrived; it stays in memory.
  }
}

/** Removes the files of every location that is not in `places`. */
export function pruneResponseCache(fileCache: FileCache, places: readonly Coordinates[]) {
  const prefixes = places.map(getFilePrefix);
  for (const fileName of fileCache.listNames()) {
    if (!prefixes.some((prefix) => fileName.startsWith(prefix))) fileCache.remove(fileName);
  }
}
