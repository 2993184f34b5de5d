import { queryOptions } from '@tanstack/react-query';

import { MINUTE_MS } from '../../domain/time/instant';
import type { FileCache } from '../../platform/adapters';
import {
  readCachedResponse,
  validateResponse,
  writeCachedResponse,
  type CachedResponse,
  type CacheFile,
} from './responseCache';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/** True when the server could not reach its provider and sent its own older copy. */
export function hasRefreshFailed(data: object | undefined): boolean {
  return data !== undefined && 'refreshFailed' in data && data.refreshFailed === true;
}

/** Options for a query that starts from its cache file and rewrites it after each response. */
export function createCachedQuery<Data extends object>(
  fileCache: FileCache,
  file: CacheFile,
  requestData: () => Promise<Data>,
) {
  let cached: CachedResponse<Data> | null = null;
  return queryOptions<Data>({
    queryKey: [file.name],
    async queryFn() {
      const data = await requestData();
      validateResponse(file, data);
      writeCachedResponse(fileCache, file, data);
      return data;
    },
    initialData() {
      cached = readCachedResponse<Data>(fileCache, file);
      return cached?.data;
    },
    initialDataUpdatedAt: () => cached?.fetchedAtMs,
    staleTime: ({ state }) =>
      hasRefreshFailed(state.data) ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) =>
      state.error || hasRefreshFailed(state.data) ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
    // Every hour of a new forecast differs, so a deep comparison would only cost time.
    structuralSharing: false,
  });
}
