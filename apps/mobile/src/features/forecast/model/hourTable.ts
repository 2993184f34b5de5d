import { getSunState } from '../../../domain/daylight/sunState';
import {
  getTableInterval,
  listForecastHours,
  TABLE_HOUR_COUNT,
} from '../../../domain/forecast/forecastHours';
import type { ForecastHour } from '../../../domain/forecast/types';
import { isWindInRange } from '../../../domain/comfort/badges';
import { listBestHours } from '../../../domain/plan/bestHours';
import type { PlanInput } from '../../../domain/plan/types';
import type { LocalDate } from '../../../domain/time/calendar';
import { HOUR_MS, toEpochMs } from '../../../domain/time/instant';
import { getLocalDate } from '../../../domain/time/zonedTime';

export const EXCERPT_ROW_COUNT = 6;

export interface HourTableRow {
  hour: ForecastHour;
  date: LocalDate;
  isSunUp: boolean;
  isBest: boolean;
  isSelected: boolean;
  isWindInRange: boolean;
}

export interface HourTableData {
  /** Empty when the forecast has no hour of the selected date. */
  rows: HourTableRow[];
  missingHourCount: number;
}

export function buildHourTable(input: PlanInput, selectedHour: string | null): HourTableData {
  const { place, routine, forecast, date, now } = input;
  const bestTimes = listBestHours(input).map(({ time }) => time);
  const hours = listForecastHours(forecast, getTableInterval(date, place.timezone, now));
  const rows = hours.map((hour) => ({
    hour,
    date: getLocalDate(hour.time, place.timezone),
    isSunUp: getSunState(place, toEpochMs(hour.time) + HOUR_MS / 2).isSunUp,
    isBest: bestTimes.includes(hour.time),
    isSelected: selectedHour !== null && toEpochMs(hour.time) === toEpochMs(selectedHour),
    isWindInRange: isWindInRange(hour.windKmh, routine),
  }));
  return {
    rows: rows.length > 0 && rows[0]!.date <= date ? rows : [],
    missingHourCount: TABLE_HOUR_COUNT - rows.length,
  };
}

/**
 * The rows of the collapsed table: those around the best hours. A selection elsewhere moves the
 * excerpt by whole pages, so that selecting one of its rows does not shift it.
 */
export function getExcerpt(rows: readonly HourTableRow[]): HourTableRow[] {
  const lastBestIndex = rows.findLastIndex((row) => row.isBest);
  const firstBestIndex = rows.findIndex((row) => row.isBest);
  const bestStart = lastBestIndex < EXCERPT_ROW_COUNT ? 0 : Math.max(0, firstBestIndex - 1);
  const selectedIndex = rows.findIndex((row) => row.isSelected);
  const pageOffset =
    selectedIndex === -1 ? 0 : Math.floor((selectedIndex - bestStart) / EXCERPT_ROW_COUNT);
  const pageStart = bestStart + pageOffset * EXCERPT_ROW_COUNT;
  const start = Math.max(0, Math.min(pageStart, rows.length - EXCERPT_ROW_COUNT));
  return rows.slice(start, start + EXCERPT_ROW_COUNT);
}
