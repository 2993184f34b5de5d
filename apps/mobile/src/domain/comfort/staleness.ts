import type { Forecast } from '../forecast/types';
import { HOUR_MS, toEpochMs, type Instant } from '../time/instant';

const STALE_AFTER_MS = 6 * HOUR_MS;

/** When the server fetched the forecast. All its hours come from one fetch. */
export function getIssuedAt(forecast: Forecast): string | null {
  return forecast.hours[0]?.issuedAt ?? null;
}

/** Never negative, although the device's clock may be behind the server's. */
export function getAgeMs(issuedAt: Instant, now: Date): number {
  return Math.max(0, now.getTime() - toEpochMs(issuedAt));
}

export function isStale(issuedAt: Instant, now: Date): boolean {
  return getAgeMs(issuedAt, now) > STALE_AFTER_MS;
}
