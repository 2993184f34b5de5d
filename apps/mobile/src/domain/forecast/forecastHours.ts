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

/** Lays the sorted hours out so that `slots[n]` is the hour `firstIndex + n`, if there is one. */
const indexHours = memoizeByReference((hours: readonly ForecastHour[]) => {
  const firstIndex = getHourIndex(hours[0]?.time ?? 0);
  const lastIndex = getHourIndex(hours[hours.length - 1]?.time ?? 0);
  // Hours without a gap are already in their slots, which saves parsing each time.
  if (lastIndex - firstIndex + 1 === hours.length) return { firstIndex, slots: hours };
  const slots: ForecastHour[] = [];
  for (const hour of hours) slots[getHourIndex(hour.time) - firstIndex] = hour;
  return { firstIndex, slots };
});

/** The forecast hour that contains the instant. */
export function findForecastHour(forecast: Forecast, instant: Instant): ForecastHour | null {
  const { firstIndex, slots } = indexHours(forecast.hours);
  return slots[getHourIndex(instant) - firstIndex] ?? null;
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
