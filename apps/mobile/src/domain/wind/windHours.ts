import { findMinBy } from '../common/statistics';
import { findForecastHour } from '../forecast/forecastHours';
import type { Forecast, WindGrid } from '../forecast/types';
import type { Position } from '../map/mercator';
import type { LocalDate } from '../time/calendar';
import { floorToHour, toEpochMs } from '../time/instant';
import { getLocalDate, resolveLocalTime } from '../time/zonedTime';
import { sampleWind, type WindField, type WindSample } from './windField';

const MAP_HOUR_COUNT = 48;

/** The grid's next 48 hours from the current one. Once all have passed, its last hour alone. */
export function sliceWindGrid(grid: WindGrid, now: Date): WindGrid {
  const currentIndex = grid.times.findIndex((time) => toEpochMs(time) >= floorToHour(now));
  const start = currentIndex === -1 ? grid.times.length - 1 : currentIndex;
  const sliceHours = <Value>(values: Value[]) => values.slice(start, start + MAP_HOUR_COUNT);
  return {
    ...grid,
    times: sliceHours(grid.times),
    points: grid.points.map((point) => ({
      ...point,
      windKmh: sliceHours(point.windKmh),
      gustKmh: sliceHours(point.gustKmh),
      windDirDeg: sliceHours(point.windDirDeg),
    })),
  };
}

export interface WindHour {
  time: string;
  beachWind: WindSample | null;
}

/** The beach's own forecast wins over the grid, so that every screen gives the same speed. */
export function listWindHours(
  times: readonly string[],
  field: WindField,
  beach: Position,
  forecast: Forecast | undefined,
): WindHour[] {
  return times.map((time, hourIndex) => ({
    time,
    beachWind:
      (forecast && findForecastHour(forecast, time)) ?? sampleWind(field, beach, hourIndex),
  }));
}

interface HourSelection {
  date: LocalDate;
  hour: string | null;
  timezone: string;
  now: Date;
}

/**
 * The index in `times` that shows the selection, or null when the selection is later. A date
 * without an hour is shown at noon, and today at the current hour.
 */
export function findSelectedIndex(
  times: readonly string[],
  { date, hour, timezone, now }: HourSelection,
): number | null {
  const lastTime = times[times.length - 1]!;
  const isBeyond = hour
    ? toEpochMs(hour) > toEpochMs(lastTime)
    : date > getLocalDate(lastTime, timezone);
  if (isBeyond) return null;
  const isToday = date === getLocalDate(now, timezone);
  const defaultMs = isToday ? floorToHour(now) : resolveLocalTime(date, '12:00', timezone);
  const targetMs = hour ? toEpochMs(hour) : defaultMs;
  return times.indexOf(findMinBy(times, (time) => Math.abs(toEpochMs(time) - targetMs))!);
}
