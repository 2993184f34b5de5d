import type { Forecast, ForecastHour, TidePoint, TideSource } from '../src/domain/forecast/types';
import type { PlanInput } from '../src/domain/plan/types';
import type { Place } from '../src/domain/records/place';
import type { Reminder } from '../src/domain/records/reminder';
import { DEFAULT_ROUTINE, type Routine } from '../src/domain/records/routine';
import type { Trip } from '../src/domain/records/trip';
import { addDays, type LocalDate } from '../src/domain/time/calendar';
import {
  HOUR_MS,
  listHourStarts,
  MINUTE_MS,
  toEpochMs,
  toIsoString,
  type Instant,
} from '../src/domain/time/instant';
import {
  getDayBounds,
  getLocalClock,
  resolveLocalTime,
  type LocalClock,
} from '../src/domain/time/zonedTime';

export const TEST_PLACE_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_TIMEZONE = 'Europe/Lisbon';
/** A Saturday. The whole daylight hours at the test place are 07:00 to 21:00. */
export const TEST_TODAY = '2027-06-12';
export const TEST_TOMORROW = '2027-06-13';
/** 08:05 in Lisbon. */
export const TEST_NOW = new Date('2027-06-12T07:05:00.000Z');

const UPDATED_AT = '2027-06-01T00:00:00.000Z';
const TIDE_HALF_PERIOD_MS = 372 * MINUTE_MS;

export function buildInstant(date: LocalDate, time: string, timezone = TEST_TIMEZONE): Date {
  return new Date(resolveLocalTime(date, time, timezone));
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: TEST_PLACE_ID,
    ownerId: null,
    name: 'Praia de Carcavelos',
    lat: 38.679,
    lon: -9.336,
    beachSourceId: null,
    timezone: TEST_TIMEZONE,
    order: 0,
    createdAt: UPDATED_AT,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return { ...DEFAULT_ROUTINE, placeId: TEST_PLACE_ID, updatedAt: UPDATED_AT, ...overrides };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: '00000000-0000-4000-8000-000000000101',
    placeId: TEST_PLACE_ID,
    startDate: '2027-07-01',
    endDate: '2027-07-03',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    placeId: TEST_PLACE_ID,
    enabled: true,
    leadMin: 15,
    date: TEST_TOMORROW,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** An hour that suits the default routine and raises no caution. */
export function buildForecastHour(overrides: Partial<ForecastHour> = {}): ForecastHour {
  return {
    time: '2027-06-12T09:00:00.000Z',
    tempC: 23,
    apparentTempC: 24,
    windKmh: 12,
    windDirDeg: 315,
    gustKmh: 19,
    rainPct: 5,
    weatherCode: 0,
    uvIndex: 5,
    waveM: 0.8,
    wavePeriodS: 9,
    waterTempC: 19,
    source: 'Test provider',
    issuedAt: TEST_NOW.toISOString(),
    confidence: 'high',
    ...overrides,
  };
}

export function buildTideSource(overrides: Partial<TideSource> = {}): TideSource {
  return {
    kind: 'station',
    confidence: 'high',
    stationName: 'Cascais',
    locality: 'Cascais',
    distanceKm: 7,
    datum: 'LAT',
    stationsDisagree: false,
    ...overrides,
  };
}

/** A cosine tide from 0.5 m to 3.5 m with a low at `lowAt`: its extremes and hourly points. */
export function buildTidePoints(lowAt: Instant, startMs: number, endMs: number): TidePoint[] {
  const lowMs = toEpochMs(lowAt);
  const getPhase = (timeMs: number) => (timeMs - lowMs) / TIDE_HALF_PERIOD_MS;
  const times = new Set(listHourStarts({ startMs, endMs }));
  for (let phase = Math.floor(getPhase(startMs)); phase <= Math.ceil(getPhase(endMs)); phase++) {
    times.add(lowMs + phase * TIDE_HALF_PERIOD_MS);
  }
  return [...times]
    .sort((a, b) => a - b)
    .map((timeMs) => {
      const phase = getPhase(timeMs);
      const extremeType = phase % 2 === 0 ? 'low' : 'high';
      return {
        time: toIsoString(timeMs),
        heightM: 2 - 1.5 * Math.cos(Math.PI * phase),
        type: Number.isInteger(phase) ? extremeType : 'intermediate',
      };
    });
}

export interface ForecastOptions extends Partial<Forecast> {
  /** The first local date. Default: TEST_TODAY. */
  startDate?: LocalDate;
  /** Default: 9, which covers the week and 48 hours from its last date. */
  dayCount?: number;
  /** Default: TEST_NOW. */
  issuedAt?: Instant;
  /** Default: 11:20 on `startDate`. */
  lowTideAt?: Instant;
  /** Overrides for each hour, by its local start. Null omits the hour. */
  overrideHour?: (clock: LocalClock) => Partial<ForecastHour> | null;
}

export function buildForecast({
  timezone = TEST_TIMEZONE,
  startDate = TEST_TODAY,
  dayCount = 9,
  issuedAt = TEST_NOW,
  lowTideAt = buildInstant(startDate, '11:20', timezone),
  overrideHour = () => ({}),
  ...overrides
}: ForecastOptions = {}): Forecast {
  const { startMs } = getDayBounds(startDate, timezone);
  const { endMs } = getDayBounds(addDays(startDate, dayCount - 1), timezone);
  const hours = listHourStarts({ startMs, endMs }).flatMap((timeMs) => {
    const values = overrideHour(getLocalClock(timeMs, timezone));
    const times = { time: toIsoString(timeMs), issuedAt: toIsoString(issuedAt) };
    return values ? buildForecastHour({ ...times, ...values }) : [];
  });
  return {
    timezone,
    hours,
    tidePoints: buildTidePoints(lowTideAt, startMs - HOUR_MS, endMs + HOUR_MS),
    tideSource: buildTideSource(),
    attributions: [{ text: 'Weather data by Test provider', url: 'https://example.com/' }],
    simulated: false,
    refreshFailed: false,
    ...overrides,
  };
}

/** An `overrideHour` that is too windy outside the local hour ranges, each `[start, end)`. */
export function limitGoodHours(...ranges: [number, number][]) {
  return ({ hour }: LocalClock): Partial<ForecastHour> =>
    ranges.some(([start, end]) => hour >= start && hour < end) ? {} : { windKmh: 40 };
}

/** Plans TEST_TOMORROW at TEST_NOW, with good weather and the default routine. */
export function buildPlanInput(overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    place: buildPlace(),
    routine: buildRoutine(),
    forecast: overrides.forecast ?? buildForecast(),
    date: TEST_TOMORROW,
    now: TEST_NOW,
    ...overrides,
  };
}
