import { computePlan } from '../src/domain/plan/computePlan';
import type { Plan, PlanInput } from '../src/domain/plan/types';
import type { PlaceLocation } from '../src/domain/records/place';
import type { Routine } from '../src/domain/records/routine';
import { addDays } from '../src/domain/time/calendar';
import type { Instant } from '../src/domain/time/instant';
import { getLocalClock } from '../src/domain/time/zonedTime';
import {
  buildForecast,
  buildInstant,
  buildPlace,
  buildRoutine,
  TEST_TIMEZONE,
  TEST_TOMORROW,
  type ForecastOptions,
} from './builders';

export const TROMSO = { lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' };
export const REYKJAVIK = { lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' };
export const GOA = { lat: 15.55, lon: 73.75, timezone: 'Asia/Kolkata' };

export interface Scenario extends ForecastOptions {
  location?: PlaceLocation;
  routine?: Partial<Routine>;
  /** Default: TEST_TOMORROW. */
  date?: string;
  /** The local time on `date`. Default: 08:05 on the previous date. */
  nowTime?: string;
}

/** A planner input with good weather and a low tide at 11:20 on `date`, unless overridden. */
export function buildScenario(scenario: Scenario = {}): PlanInput {
  const { location, routine, date = TEST_TOMORROW, nowTime, ...forecastOptions } = scenario;
  const place = buildPlace(location);
  const { timezone } = place;
  const startDate = addDays(date, -1);
  const now = buildInstant(nowTime ? date : startDate, nowTime ?? '08:05', timezone);
  const lowTideAt = buildInstant(date, '11:20', timezone);
  const forecast = buildForecast({
    timezone,
    startDate,
    issuedAt: now,
    lowTideAt,
    ...forecastOptions,
  });
  return { place, routine: buildRoutine(routine), forecast, date, now };
}

export function planScenario(scenario: Scenario = {}): Plan {
  return computePlan(buildScenario(scenario));
}

export function formatTime(instant: Instant | null, timezone = TEST_TIMEZONE): string | null {
  return instant === null ? null : getLocalClock(instant, timezone).time;
}

/** A plan's status and local times, such as "ok: leave 08:30, 09:00–11:00", or only its status. */
export function formatPlan(plan: Plan, timezone = TEST_TIMEZONE): string {
  if (plan.leaveAt === null) return plan.status;
  const [leave, start, end] = [plan.leaveAt, plan.windowStart, plan.windowEnd].map((instant) =>
    formatTime(instant, timezone),
  );
  return `${plan.status}: leave ${leave}, ${start}–${end}`;
}
