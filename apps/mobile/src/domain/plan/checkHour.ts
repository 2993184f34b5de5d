import { isThunderstorm } from '../comfort/skyCondition';
import { memoizeByReference } from '../common/memoize';
import type { Daylight } from '../daylight/daylight';
import { findForecastHour } from '../forecast/forecastHours';
import type { Forecast, ForecastHour } from '../forecast/types';
import type { RoutineSettings } from '../records/routine';
import { isTidal, matchesTidePreference } from '../tide/tidePreference';
import { floorToHour, HOUR_MS, type Interval } from '../time/instant';
import { getCompassPoint } from '../units/compass';
import { FACTOR_BY_REASON, listActiveFactors, type Factor, type FailureReason } from './factors';

export interface CheckContext {
  routine: RoutineSettings;
  forecast: Forecast;
  daylight: Daylight;
  /** The time at the beach that the routine's leave and home limits allow. */
  allowed: Interval;
}

/** The routine applied to the hour `[timeMs, timeMs + 1 h)`. */
export interface HourCheck {
  timeMs: number;
  hour: ForecastHour | null;
  /** At most one per factor. */
  reasons: FailureReason[];
  /** Factors whose data is missing. */
  uncheckedFactors: Factor[];
}

export type FactorStatus = 'pass' | 'fail' | 'unchecked';

const FACTORS_WITHOUT_WEATHER: readonly Factor[] = [
  'daylight',
  'tide',
  'earliestLeave',
  'latestHome',
];

const TIDE_REASONS = {
  rising: 'tideNotRising',
  falling: 'tideNotFalling',
  nearHigh: 'tideTooLow',
  nearLow: 'tideTooHigh',
} as const;

function checkDaylight(check: HourCheck, daylight: Daylight): void {
  if (daylight.polar === 'night') check.reasons.push('polarNight');
  else if (check.timeMs < daylight.startMs) check.reasons.push('beforeSunrise');
  else if (check.timeMs + HOUR_MS > daylight.endMs) check.reasons.push('afterSunset');
}

/** The starts of the hours with a thunderstorm, and of the hour on each side. */
const getThunderstormHours = memoizeByReference((hours: readonly ForecastHour[]) => {
  const starts = hours
    .filter((hour) => isThunderstorm(hour.weatherCode))
    .map((hour) => floorToHour(hour.time));
  return new Set(starts.flatMap((timeMs) => [timeMs - HOUR_MS, timeMs, timeMs + HOUR_MS]));
});

function checkMaximum(
  check: HourCheck,
  reason: FailureReason,
  value: number | null,
  limit: number | null | undefined,
): void {
  if (typeof limit !== 'number') return;
  if (typeof value !== 'number') check.uncheckedFactors.push(FACTOR_BY_REASON[reason]);
  else if (value > limit) check.reasons.push(reason);
}

function checkWeather(check: HourCheck, hour: ForecastHour, context: CheckContext): void {
  const { routine, forecast } = context;
  if (hour.tempC < routine.tempMinC) check.reasons.push('tooCold');
  else if (hour.tempC > routine.tempMaxC) check.reasons.push('tooHot');

  if (hour.windKmh < routine.windMinKmh) check.reasons.push('tooCalm');
  else if (hour.windKmh > routine.windMaxKmh) check.reasons.push('tooWindy');

  if (getThunderstormHours(forecast.hours).has(check.timeMs)) check.reasons.push('thunderstorm');
  else checkMaximum(check, 'rainLikely', hour.rainPct, routine.maxRainPct);

  checkMaximum(check, 'uvTooHigh', hour.uvIndex, routine.maxUvIndex);
  checkMaximum(check, 'tooGusty', hour.gustKmh, routine.maxGustKmh);
  checkMaximum(check, 'wavesTooHigh', hour.waveM, routine.maxWaveM);
  if (routine.windDirections?.includes(getCompassPoint(hour.windDirDeg)) === false) {
    check.reasons.push('wrongWindDirection');
  }
}

function checkTide(check: HourCheck, { routine: { tidePref }, forecast }: CheckContext): void {
  if (tidePref === 'any' || !isTidal(forecast.tideSource)) return;
  const midpointMs = check.timeMs + HOUR_MS / 2;
  const isMatch = matchesTidePreference(forecast.tidePoints, tidePref, midpointMs);
  if (isMatch === null) check.uncheckedFactors.push('tide');
  else if (!isMatch) check.reasons.push(TIDE_REASONS[tidePref]);
}

/** An hour that the home limit cuts short still passes: runs are clipped to the minute. */
function checkSchedule(check: HourCheck, allowed: Interval): void {
  if (check.timeMs < allowed.startMs) check.reasons.push('leaveTooEarly');
  if (check.timeMs >= allowed.endMs) check.reasons.push('homeTooLate');
}

export function checkHour(context: CheckContext, timeMs: number): HourCheck {
  const hour = findForecastHour(context.forecast, timeMs);
  const check: HourCheck = { timeMs, hour, reasons: [], uncheckedFactors: [] };
  checkDaylight(check, context.daylight);
  if (hour) {
    checkWeather(check, hour, context);
  } else {
    check.uncheckedFactors = listActiveFactors(context.routine).filter(
      (factor) => !FACTORS_WITHOUT_WEATHER.includes(factor),
    );
  }
  checkTide(check, context);
  checkSchedule(check, context.allowed);
  return check;
}

/** A missing rain, UV, gust or wave value passes. A missing hour or tide does not. */
export function hasRequiredData(check: HourCheck): boolean {
  return check.hour !== null && !check.uncheckedFactors.includes('tide');
}

export function isSuitable(check: HourCheck): boolean {
  return check.reasons.length === 0 && hasRequiredData(check);
}

export function getFactorStatus(check: HourCheck, factor: Factor): FactorStatus {
  if (check.reasons.some((reason) => FACTOR_BY_REASON[reason] === factor)) return 'fail';
  return check.uncheckedFactors.includes(factor) ? 'unchecked' : 'pass';
}

export function listCheckedHours(checks: readonly HourCheck[]): ForecastHour[] {
  return checks.map((check) => check.hour).filter((hour) => hour !== null);
}
