import { findMinBy, sumValues } from '../common/statistics';
import { findForecastHour } from '../forecast/forecastHours';
import { dependsOnTide } from '../tide/tidePreference';
import {
  getDurationMin,
  listHourStarts,
  MINUTE_MS,
  toIsoString,
  type Interval,
} from '../time/instant';
import { getDayBounds } from '../time/zonedTime';
import { hasRequiredData, type CheckContext, type HourCheck } from './checkHour';
import { checkReachableHours, createCheckContext, listRuns, listSpans } from './dayChecks';
import { createFailure, describeFailures, listFailingFactors } from './failures';
import type {
  FactorFailure,
  NoWindowPlan,
  OutingWindow,
  Plan,
  PlanInput,
  WindowPlan,
} from './types';

function createWindow({ place, routine, date }: PlanInput, run: Interval): OutingWindow {
  const travelMs = routine.travelMin * MINUTE_MS;
  const durationMin = Math.min(routine.stayMin, getDurationMin(run));
  const leaveMs = run.startMs - travelMs;
  const endMs = run.startMs + durationMin * MINUTE_MS;
  return {
    leaveAt: toIsoString(leaveMs),
    windowStart: toIsoString(run.startMs),
    windowEnd: toIsoString(endMs),
    goodUntil: toIsoString(run.endMs),
    homeAt: toIsoString(endMs + travelMs),
    durationMin,
    leavesOnPreviousDate: leaveMs < getDayBounds(date, place.timezone).startMs,
  };
}

function createWindowPlan(input: PlanInput, run: Interval, laterRuns: Interval[]): WindowPlan {
  return {
    placeId: input.place.id,
    date: input.date,
    status: getDurationMin(run) >= input.routine.stayMin ? 'ok' : 'partial',
    failingFactors: [],
    failures: [],
    laterWindows: laterRuns.map((laterRun) => createWindow(input, laterRun)),
    ...createWindow(input, run),
  };
}

function createNoWindowPlan(
  { place, date }: PlanInput,
  missingData: NoWindowPlan['missingData'],
  failures: FactorFailure[] = [],
): NoWindowPlan {
  return {
    placeId: place.id,
    date,
    status: missingData ? 'noData' : 'none',
    leaveAt: null,
    windowStart: null,
    windowEnd: null,
    failingFactors: listFailingFactors(failures),
    failures,
    missingData,
  };
}

function findMissingData(input: PlanInput, checks: HourCheck[]): NoWindowPlan['missingData'] {
  const { place, forecast, date } = input;
  const isDateCovered = listHourStarts(getDayBounds(date, place.timezone)).some(
    (timeMs) => findForecastHour(forecast, timeMs) !== null,
  );
  if (!isDateCovered || checks.some((check) => check.hour === null)) return 'forecast';
  return checks.every(hasRequiredData) ? null : 'tide';
}

/** The failures of the closest candidate: the stay-long span with the fewest failed checks. */
function explainNoWindow(context: CheckContext, checks: HourCheck[]): FactorFailure[] {
  const { stayMin } = context.routine;
  const closestSpan = findMinBy(listSpans(checks, stayMin), (span) =>
    sumValues(span.checks.map((check) => check.reasons.length)),
  );
  if (closestSpan) return describeFailures(context, closestSpan, checks);
  if (context.daylight.polar === 'night') return [createFailure({ reason: 'polarNight' }, true)];
  const observed = checks.length * 60;
  return [createFailure({ reason: 'tooLittleDaylight', observed, limit: stayMin })];
}

/** When to leave for a place on a local date. The rules are in docs/planning-rules.md. */
export function computePlan(input: PlanInput): Plan {
  const { routine, forecast, now } = input;
  if (forecast.tideSource.kind === 'unavailable' && dependsOnTide(routine, forecast.tideSource)) {
    return createNoWindowPlan(input, 'tide');
  }

  const context = createCheckContext(input);
  const checks = checkReachableHours(context, now);
  const runs = listRuns(context, checks);

  const [fullRun, ...laterRuns] = runs.filter((run) => getDurationMin(run) >= routine.stayMin);
  if (fullRun) return createWindowPlan(input, fullRun, laterRuns);

  const longestRun = findMinBy(runs, (run) => -getDurationMin(run));
  if (longestRun && getDurationMin(longestRun) >= routine.stayMin / 2) {
    return createWindowPlan(input, longestRun, []);
  }

  const missingData = findMissingData(input, checks);
  if (missingData) return createNoWindowPlan(input, missingData);
  return createNoWindowPlan(input, null, explainNoWindow(context, checks));
}

export function hasWindow(plan: Plan): plan is WindowPlan {
  return plan.status === 'ok' || plan.status === 'partial';
}
