import type { Daylight } from '../daylight/daylight';
import { isTidal } from '../tide/tidePreference';
import { ceilToHour, listHourStarts, type Interval } from '../time/instant';
import { getDayBounds } from '../time/zonedTime';
import { checkHour, getFactorStatus, type FactorStatus, type HourCheck } from './checkHour';
import { createCheckContext } from './dayChecks';
import { listActiveFactors, type Factor } from './factors';
import type { PlanInput } from './types';

export interface TimelineLane {
  factor: Factor;
  /** One per element of the timeline's `checks`. */
  statuses: FactorStatus[];
}

/** The interval covers the date's hours, and reaches past midnight when its daylight does. */
export interface Timeline extends Interval {
  daylight: Daylight;
  checks: HourCheck[];
  /** One per active factor. A place without a tide has no tide lane. */
  lanes: TimelineLane[];
}

export function buildTimeline(input: PlanInput): Timeline {
  const { place, routine, forecast, date } = input;
  const context = createCheckContext(input);
  const day = getDayBounds(date, place.timezone);
  const interval = {
    startMs: ceilToHour(day.startMs),
    endMs: ceilToHour(Math.max(day.endMs, context.daylight.endMs)),
  };
  const checks = listHourStarts(interval).map((timeMs) => checkHour(context, timeMs));
  const lanes = listActiveFactors(routine)
    .filter((factor) => factor !== 'tide' || isTidal(forecast.tideSource))
    .map((factor) => ({ factor, statuses: checks.map((check) => getFactorStatus(check, factor)) }));
  return { ...interval, daylight: context.daylight, checks, lanes };
}
