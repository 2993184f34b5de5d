import fc from 'fast-check';

import { generatePlanInput, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { getDaylight } from '../daylight/daylight';
import type { ForecastHour } from '../forecast/types';
import { routineSettingsSchema, UNSET_PERSONAL_LIMITS } from '../records/routine';
import { HOUR_MS, MINUTE_MS } from '../time/instant';
import { getLocalClock } from '../time/zonedTime';
import { computePlan, hasWindow } from './computePlan';
import { evaluateNow } from './evaluateNow';
import type { PlanInput, WindowPlan } from './types';

const inputs = fc.sample(generatePlanInput(), PROPERTY_OPTIONS);
const coreInputs = fc.sample(generatePlanInput({ hasPersonalLimits: false }), PROPERTY_OPTIONS);

function listWindowCases(): { input: PlanInput; plan: WindowPlan }[] {
  return inputs.flatMap((input) => {
    const plan = computePlan(input);
    return hasWindow(plan) ? { input, plan } : [];
  });
}

/** The specification's tide rule, by linear search and independently of the planner's code. */
function matchesTide({ routine: { tidePref }, forecast }: PlanInput, midpointMs: number): boolean {
  if (tidePref === 'any') return true;
  const points = forecast.tidePoints;
  if (tidePref === 'nearHigh' || tidePref === 'nearLow') {
    return points
      .filter(({ type }) => type === (tidePref === 'nearHigh' ? 'high' : 'low'))
      .some(({ time }) => Math.abs(Date.parse(time) - midpointMs) <= 90 * MINUTE_MS);
  }
  const nextIndex = points.findIndex(({ time }) => Date.parse(time) > midpointMs);
  const slope = Number(points[nextIndex]?.heightM) - Number(points[nextIndex - 1]?.heightM);
  return tidePref === 'rising' ? slope > 0 : slope < 0;
}

function isSuitableBySpecification(input: PlanInput, hour: ForecastHour): boolean {
  const { place, routine, forecast, date, now } = input;
  const timeMs = Date.parse(hour.time);
  const daylight = getDaylight(place, date);
  const isNearThunderstorm = forecast.hours.some(
    (other) => other.weatherCode === 95 && Math.abs(Date.parse(other.time) - timeMs) <= HOUR_MS,
  );
  return [
    timeMs >= daylight.startMs && timeMs + HOUR_MS <= daylight.endMs,
    timeMs - routine.travelMin * MINUTE_MS >= now.getTime(),
    hour.tempC >= routine.tempMinC && hour.tempC <= routine.tempMaxC,
    hour.windKmh >= routine.windMinKmh && hour.windKmh <= routine.windMaxKmh,
    (hour.rainPct ?? 0) <= routine.maxRainPct && !isNearThunderstorm,
    matchesTide(input, timeMs + HOUR_MS / 2),
  ].every(Boolean);
}

function findFullWindowStart(input: PlanInput): string | null {
  const suitable = input.forecast.hours.filter((hour) => isSuitableBySpecification(input, hour));
  const lastOffset = Math.ceil(input.routine.stayMin / 60) - 1;
  const start = suitable.find(
    (hour, index) =>
      Date.parse(suitable[index + lastOffset]?.time ?? '') ===
      Date.parse(hour.time) + lastOffset * HOUR_MS,
  );
  return start?.time ?? null;
}

test('the generated inputs reach every status', () => {
  const statuses = new Set(inputs.map((input) => computePlan(input).status));
  expect(statuses).toEqual(new Set(['ok', 'partial', 'none', 'noData']));
});

test('without personal limits, an ok plan starts where a brute-force search does', () => {
  for (const input of coreInputs) {
    const plan = computePlan(input);
    expect(plan.status === 'ok' ? plan.windowStart : null).toBe(findFullWindowStart(input));
  }
});

test('absent personal limits plan like null ones', () => {
  for (const input of coreInputs) {
    const entries = Object.entries(input.routine).filter(
      ([key]) => !(key in UNSET_PERSONAL_LIMITS),
    );
    const routine = routineSettingsSchema.parse(Object.fromEntries(entries));
    expect(computePlan({ ...input, routine })).toEqual(computePlan(input));
  }
});

test('a leave time is never in the past', () => {
  for (const { input, plan } of listWindowCases()) {
    expect(Date.parse(plan.leaveAt)).toBeGreaterThanOrEqual(input.now.getTime());
  }
});

test('a window lasts between half the stay and the stay', () => {
  for (const { input, plan } of listWindowCases()) {
    const durationMin = (Date.parse(plan.windowEnd) - Date.parse(plan.windowStart)) / MINUTE_MS;
    expect(durationMin).toBeGreaterThanOrEqual(input.routine.stayMin / 2);
    expect(durationMin).toBeLessThanOrEqual(input.routine.stayMin);
  }
});

test('no window breaks the leave or home limit', () => {
  for (const { input, plan } of listWindowCases()) {
    const { earliestLeaveTime, latestHomeTime } = input.routine;
    const formatLocal = (instant: string) => {
      const { date, time } = getLocalClock(instant, input.place.timezone);
      return `${date} ${time}`;
    };
    for (const { leaveAt, homeAt } of [plan, ...plan.laterWindows]) {
      const isEarly =
        earliestLeaveTime && formatLocal(leaveAt) < `${plan.date} ${earliestLeaveTime}`;
      const isSameDateLimit = latestHomeTime && latestHomeTime !== '00:30';
      const isLate = isSameDateLimit && formatLocal(homeAt) > `${plan.date} ${latestHomeTime}`;
      expect([isEarly, isLate]).not.toContain(true);
    }
  }
});

test('leaving at the leave time of an ok plan passes the Now evaluation', () => {
  for (const { input, plan } of listWindowCases()) {
    if (plan.status !== 'ok' || plan.leavesOnPreviousDate) continue;
    expect(evaluateNow({ ...input, now: new Date(plan.leaveAt) }).status).toBe('suitable');
  }
});

test('a plan names failing factors exactly when its status is none', () => {
  for (const plan of inputs.map(computePlan)) {
    expect(plan.failingFactors.length > 0).toBe(plan.status === 'none');
  }
});
