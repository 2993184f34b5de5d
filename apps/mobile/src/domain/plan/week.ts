import { summarizeConditions, type Conditions } from '../comfort/conditions';
import { getDaylight } from '../daylight/daylight';
import { listForecastHours } from '../forecast/forecastHours';
import type { LocalDate } from '../time/calendar';
import { listWeekDates } from '../time/dateSelection';
import { getDayBounds } from '../time/zonedTime';
import { computePlan } from './computePlan';
import type { Plan, PlanSubject } from './types';

export interface DailySummary {
  date: LocalDate;
  plan: Plan;
  /** Over the whole date, for its low and high. Null when the forecast lacks the date. */
  conditions: Conditions | null;
  /** Over its daylight, for the sky icon; the same as `conditions` in polar night. */
  daytimeConditions: Conditions | null;
}

/** Plans for today and the next six dates at the place. */
export function computeWeekPlans({ place, routine, forecast }: PlanSubject, now: Date): Plan[] {
  return listWeekDates(place.timezone, now).map((date) =>
    computePlan({ place, routine, forecast, date, now }),
  );
}

export function countGoodDays(plans: readonly Plan[]): number {
  return plans.filter((plan) => plan.status === 'ok').length;
}

export function listDailySummaries(subject: PlanSubject, now: Date): DailySummary[] {
  const { place, forecast } = subject;
  return computeWeekPlans(subject, now).map((plan) => {
    const dayHours = listForecastHours(forecast, getDayBounds(plan.date, place.timezone));
    const daylightHours = listForecastHours(forecast, getDaylight(place, plan.date));
    const conditions = summarizeConditions(dayHours);
    const daytimeConditions = summarizeConditions(daylightHours) ?? conditions;
    return { date: plan.date, plan, conditions, daytimeConditions };
  });
}
