import { memoizeByArguments } from '../common/memoize';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A Date, epoch milliseconds, or an ISO 8601 string with a UTC offset. */
export type Instant = Date | number | string;

/** The half-open interval `[startMs, endMs)`, in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.valueOf();
}

/** Cached, because formatting is slow and plans repeat the same few hundred instants. */
const formatEpochMs = memoizeByArguments((epochMs: number) => new Date(epochMs).toISOString());

export function toIsoString(instant: Instant): string {
  return formatEpochMs(toEpochMs(instant));
}

/** Forecast hours are aligned to UTC, so they start at :30 local time in India. */
export function floorToHour(instant: Instant): number {
  return Math.floor(toEpochMs(instant) / HOUR_MS) * HOUR_MS;
}

export function ceilToHour(instant: Instant): number {
  return Math.ceil(toEpochMs(instant) / HOUR_MS) * HOUR_MS;
}

/** The start of each UTC hour that begins inside the interval. */
export function listHourStarts({ startMs, endMs }: Interval): number[] {
  const hourStarts: number[] = [];
  for (let timeMs = ceilToHour(startMs); timeMs < endMs; timeMs += HOUR_MS) hourStarts.push(timeMs);
  return hourStarts;
}

/** The start of each UTC hour that overlaps the interval. */
export function listOverlappingHourStarts({ startMs, endMs }: Interval): number[] {
  return listHourStarts({ startMs: floorToHour(startMs), endMs });
}

export function getDurationMin({ startMs, endMs }: Interval): number {
  return (endMs - startMs) / MINUTE_MS;
}
