import { HttpStatus } from '@nestjs/common';
import { ApiError } from '../../common/http/api-error.js';
import { SECOND_MS } from '../../common/time/durations.js';
import type { CacheResult } from './provider-cache.service.js';

/** Returns the cached entry, however old, or throws the 503 that says why there is none. */
export function requireEntry<Value>({ entry, expiresAt, quotaResetsAt }: CacheResult<Value>) {
  if (entry) return entry;

  const retryDelayMs = (quotaResetsAt ?? expiresAt).getTime() - Date.now();
  const [code, reason] = quotaResetsAt
    ? ['PROVIDER_QUOTA_EXCEEDED', 'The forecast provider quota is exhausted']
    : ['PROVIDER_UNAVAILABLE', 'The forecast provider is unavailable'];
  throw new ApiError(
    HttpStatus.SERVICE_UNAVAILABLE,
    code,
    `${reason}, and no forecast is cached for these coordinates.`,
    { retryAfterSeconds: Math.max(1, Math.ceil(retryDelayMs / SECOND_MS)) },
  );
}
