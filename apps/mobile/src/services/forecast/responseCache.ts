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
  data: z.unknown(),
});

const listSchema = z.array(z.unknown());
const tidesOutline = z.object({
  tidePoints: listSchema,
  tideSource: z.object({}),
  attributions: listSchema,
});

/** Top-level fields only: checking every hour of 50 forecasts would delay the first frame. */
const RESPONSE_OUTLINES = {
  forecast: tidesOutline.extend({ hours: listSchema }),
  tides: tidesOutline,
  wind: z.object({ times: listSchema, points: listSchema, attributions: listSchema }),
};

type ResponseKind = keyof typeof RESPONSE_OUTLINES;

export interface CacheFile {
  name: string;
  kind: ResponseKind;
}

function getFilePrefix({ lat, lon }: Coordinates): string {
  return `${lat}_${lon}_`;
}

/** `suffix` tells apart several responses of one kind at one location. */
export function getCacheFile(coordinates: Coordinates, kind: ResponseKind, suffix = ''): CacheFile {
  return { name: `${getFilePrefix(coordinates)}${kind}${suffix}.json`, kind };
}

/** Throws unless `data` has the top-level fields of the response that `file` holds. */
export function validateResponse(file: CacheFile, data: unknown) {
  RESPONSE_OUTLINES[file.kind].parse(data);
}

/** Null when the file is missing or corrupt; the next response replaces it. */
export function readCachedResponse<Data>(
  fileCache: FileCache,
  file: CacheFile,
): CachedResponse<Data> | null {
  try {
    const text = fileCache.read(file.name);
    if (text === null) return null;
    const { fetchedAtMs, data } = cacheFileSchema.parse(JSON.parse(text));
    validateResponse(file, data);
    return { fetchedAtMs, data: data as Data };
  } catch {
    return null;
  }
}

export function writeCachedResponse(fileCache: FileCache, file: CacheFile, data: unknown) {
  try {
    fileCache.write(
      file.name,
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
