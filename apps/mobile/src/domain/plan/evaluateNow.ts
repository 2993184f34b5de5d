import { getDaylightAt } from '../daylight/daylight';
import { listOverlappingHourStarts, MINUTE_MS, toIsoString } from '../time/instant';
import { getLocalDate } from '../time/zonedTime';
import { checkHour, hasRequiredData } from './checkHour';
import type { Factor } from './factors';
import { describeFailures, listFailingFactors } from './failures';
import { describeOuting, type OutingDetails } from './outingDetails';
import { getAllowedInterval } from './schedule';
import type { FactorFailure, PlanInput } from './types';

export interface NowEvaluation extends OutingDetails {
  /** A known failure gives `unsuitable` even when other data is missing. */
  status: 'suitable' | 'unsuitable' | 'noData';
  arriveAt: string;
  stayEnd: string;
  homeAt: string;
  failingFactors: Factor[];
  failures: FactorFailure[];
}

/** A stay across midnight is both after sunset and before sunrise; the first says enough. */
function keepFirstDaylightFailure(failures: FactorFailure[]): FactorFailure[] {
  return failures.filter((failure, index) => failure.factor !== 'daylight' || index === 0);
}

/** The outcome of leaving at `now`, over every hour that the stay overlaps. */
export function evaluateNow(input: Omit<PlanInput, 'date'>): NowEvaluation {
  const { place, routine, forecast, now } = input;
  const travelMs = routine.travelMin * MINUTE_MS;
  const startMs = now.getTime() + travelMs;
  const endMs = startMs + routine.stayMin * MINUTE_MS;
  const allowed = getAllowedInterval(routine, getLocalDate(now, place.timezone), place.timezone);
  const checks = listOverlappingHourStarts({ startMs, endMs }).map((timeMs) =>
    checkHour({ routine, forecast, allowed, daylight: getDaylightAt(place, timeMs) }, timeMs),
  );
  const span = { startMs, endMs, checks };
  const failures = keepFirstDaylightFailure(describeFailures({ routine, allowed }, span));
  const statusWithoutFailures = checks.every(hasRequiredData) ? 'suitable' : 'noData';
  return {
    ...describeOuting(input, span, now),
    status: failures.length > 0 ? 'unsuitable' : statusWithoutFailures,
    arriveAt: toIsoString(startMs),
    stayEnd: toIsoString(endMs),
    homeAt: toIsoString(endMs + travelMs),
    failingFactors: listFailingFactors(failures),
    failures,
  };
}
