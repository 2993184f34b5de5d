import { DAY_MS, SECOND_MS } from '../../../common/time/durations.js';

/** Reads delay seconds or an HTTP date. The longest quota period, a day, bounds the result. */
export function parseRetryAfter(header: string | null): Date | undefined {
  if (header === null) return undefined;
  const now = Date.now();
  const retryTimeMs = /^\d+$/.test(header) ? now + Number(header) * SECOND_MS : Date.parse(header);
  return retryTimeMs > now ? new Date(Math.min(retryTimeMs, now + DAY_MS)) : undefined;
}
