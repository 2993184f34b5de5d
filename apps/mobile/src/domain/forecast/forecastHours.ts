import { memoizeByReference } from '../common/memoize';
import type { LocalDate } from '../time/calendar';
import {
  ceilToHour,
  floorToHour,
  HOUR_MS,
  listHourStarts,
  toEpochMs,
  type Instant,
  type Interval,
} from '../time/instant';
import { getDayBounds, getLocalDate } from '../time/zonedTime';
import type { Forecast, ForecastHour } from './types';

export const TABLE_HOUR_COUNT = 48;

function getHourIndex(instant: Instant): number {
  return Math.floor(toEpochMs(instant) / HOUR_MS);
}

const indexHours = memoizeByReference((hours: readonly ForecastHour[]) => {
  const hoursByIndex = new Map<number, ForecastHour>();
  for (const hour of hours) hoursByIndex.set(getHourIndex(hour.time), hour);
  return hoursByIndex;
});

/** The forecast hour that contains the instant. */
export function findForecastHour(forecast: Forecast, instant: Instant): ForecastHour | null {
  return indexHours(forecast.hours).get(getHourIndex(instant)) ?? null;
}

/** The forecast hours that start inside the interval. Missing hours are omitted. */
export function listForecastHours(forecast: Forecast, interval: Interval): ForecastHour[] {
  return listHourStarts(interval).flatMap((timeMs) => findForecastHour(forecast, timeMs) ?? []);
}

/** The 48-hour table starts at the current hour for today, and at the start of any other date. */
export function getTableInterval(date: LocalDate, timezone: string, now: Date): Interval {
  const startMs =
    date === getLocalDate(now, timezone)
      ? floorToHour(now)
      : ceilToHour(getDayBounds(date, timezone).startMs);
  return { startMs, endMs: startMs + TABLE_HOUR_COUNT * HOUR_MS };
}
