import { getDaylight } from '../daylight/daylight';
import { floorToHour, HOUR_MS, listHourStarts, MINUTE_MS, type Interval } from '../time/instant';
import { checkHour, isSuitable, type CheckContext, type HourCheck } from './checkHour';
import { getAllowedInterval } from './schedule';
import type { PlanInput } from './types';

/** A possible stay, with the checks of the hours that it overlaps. */
export interface Span extends Interval {
  checks: HourCheck[];
}

export function createCheckContext({ place, routine, forecast, date }: PlanInput): CheckContext {
  return {
    routine,
    forecast,
    daylight: getDaylight(place, date),
    allowed: getAllowedInterval(routine, date, place.timezone),
  };
}

/** Checks the hours that lie wholly in daylight and start at or after `fromMs`. */
export function checkDaylightHours(context: CheckContext, fromMs = -Infinity): HourCheck[] {
  const { startMs, endMs } = context.daylight;
  const interval = { startMs: Math.max(startMs, fromMs), endMs: floorToHour(endMs) };
  return listHourStarts(interval).map((timeMs) => checkHour(context, timeMs));
}

/** Checks the daylight hours whose start the person can still travel to. */
export function checkReachableHours(context: CheckContext, now: Date): HourCheck[] {
  return checkDaylightHours(context, now.getTime() + context.routine.travelMin * MINUTE_MS);
}

/** Runs of consecutive suitable hours, clipped to the home limit. */
export function listRuns({ allowed }: CheckContext, checks: readonly HourCheck[]): Interval[] {
  const runs: Interval[] = [];
  for (const { timeMs } of checks.filter(isSuitable)) {
    const endMs = Math.min(timeMs + HOUR_MS, allowed.endMs);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.endMs === timeMs) lastRun.endMs = endMs;
    else runs.push({ startMs: timeMs, endMs });
  }
  return runs;
}

/** Every stay-long span of the consecutive `checks`, suitable or not. */
export function listSpans(checks: readonly HourCheck[], stayMin: number): Span[] {
  const hourCount = Math.ceil(stayMin / 60);
  return checks
    .map(({ timeMs }, index) => ({
      startMs: timeMs,
      endMs: timeMs + stayMin * MINUTE_MS,
      checks: checks.slice(index, index + hourCount),
    }))
    .filter((span) => span.checks.length === hourCount);
}
