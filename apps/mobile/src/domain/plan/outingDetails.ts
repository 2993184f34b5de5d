import { listCautions, type Caution } from '../comfort/cautions';
import { summarizeConditions, type Conditions } from '../comfort/conditions';
import { assessConfidence, type Confidence } from '../comfort/confidence';
import { findMinBy } from '../common/statistics';
import type { Forecast } from '../forecast/types';
import { isTidal } from '../tide/tidePreference';
import type { TideExtreme } from '../tide/tideSeries';
import { getTideDirection, listTideExtremes, type TideDirection } from '../tide/tideState';
import { HOUR_MS, listOverlappingHourStarts, toEpochMs, type Interval } from '../time/instant';
import { getDayBounds } from '../time/zonedTime';
import { checkHour, listCheckedHours, type CheckContext } from './checkHour';
import { hasWindow } from './computePlan';
import {
  checkDaylightHours,
  checkReachableHours,
  createCheckContext,
  type Span,
} from './dayChecks';
import { FACTORS, type Factor, type FailureReason } from './factors';
import type { Plan, PlanInput, PlanSubject } from './types';

export interface OutingTide {
  /** At the middle of the outing. */
  direction: TideDirection;
  /** The high or low nearest to the middle, if it is within an hour of the outing. */
  extreme: TideExtreme | null;
}

export interface OutingDetails {
  /** Null when the forecast has none of the hours. */
  conditions: Conditions | null;
  tide: OutingTide | null;
  cautions: Caution[];
  confidence: Confidence;
  /** Factors that lack data in at least one of the hours. */
  uncheckedFactors: Factor[];
}

export interface PlanDetails extends OutingDetails {
  /** What ends the window's run. Empty without a window, or when the forecast ends there. */
  endReasons: FailureReason[];
}

function describeTide({ tidePoints, tideSource }: Forecast, { startMs, endMs }: Interval) {
  const middleMs = (startMs + endMs) / 2;
  const direction = isTidal(tideSource) ? getTideDirection(tidePoints, middleMs) : null;
  if (!direction) return null;
  const extremes = listTideExtremes(tidePoints, {
    startMs: startMs - HOUR_MS,
    endMs: endMs + HOUR_MS,
  });
  return { direction, extreme: findMinBy(extremes, ({ timeMs }) => Math.abs(timeMs - middleMs)) };
}

export function describeOuting(
  { routine, forecast }: PlanSubject,
  span: Span,
  now: Date,
): OutingDetails {
  const hours = listCheckedHours(span.checks);
  const conditions = summarizeConditions(hours);
  return {
    conditions,
    tide: describeTide(forecast, span),
    cautions: listCautions(conditions),
    confidence: assessConfidence({ hours, routine, tideSource: forecast.tideSource, now }),
    uncheckedFactors: FACTORS.filter((factor) =>
      span.checks.some((check) => check.uncheckedFactors.includes(factor)),
    ),
  };
}

function checkInterval(context: CheckContext, interval: Interval): Span {
  const checks = listOverlappingHourStarts(interval).map((timeMs) => checkHour(context, timeMs));
  return { ...interval, checks };
}

/** The reachable daylight; failing that, all daylight; in polar night, the whole date. */
function checkDay(context: CheckContext, { place, date, now }: PlanInput): Span {
  const reachableChecks = checkReachableHours(context, now);
  const checks = reachableChecks.length > 0 ? reachableChecks : checkDaylightHours(context);
  const [first] = checks;
  return first
    ? { startMs: first.timeMs, endMs: first.timeMs + checks.length * HOUR_MS, checks }
    : checkInterval(context, getDayBounds(date, place.timezone));
}

/**
 * The conditions during a plan's window, or during the date's daylight when it has none. Separate
 * from `computePlan` because the date selector and the week overview need only statuses and times.
 */
export function describePlan(input: PlanInput, plan: Plan): PlanDetails {
  const context = createCheckContext(input);
  if (!hasWindow(plan)) {
    return { ...describeOuting(input, checkDay(context, input), input.now), endReasons: [] };
  }
  const span = checkInterval(context, {
    startMs: toEpochMs(plan.windowStart),
    endMs: toEpochMs(plan.windowEnd),
  });
  const runEndMs = toEpochMs(plan.goodUntil);
  return {
    ...describeOuting(input, span, input.now),
    endReasons:
      runEndMs === context.allowed.endMs ? ['homeTooLate'] : checkHour(context, runEndMs).reasons,
  };
}
