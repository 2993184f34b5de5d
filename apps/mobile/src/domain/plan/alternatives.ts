import { findMinBy } from '../common/statistics';
import type { LocalDate } from '../time/calendar';
import { computePlan } from './computePlan';
import { describePlan, type PlanDetails } from './outingDetails';
import type { Plan, PlanInput, PlanSubject, WindowPlan } from './types';
import { computeWeekPlans } from './week';

export interface AlternativePlace<Subject extends PlanSubject = PlanSubject> {
  subject: Subject;
  plan: WindowPlan;
  details: PlanDetails;
}

function isOk(plan: Plan): plan is WindowPlan {
  return plan.status === 'ok';
}

/** The first `ok` plan of the week after `input.date`; failing that, the first one before it. */
export function findNextGoodDay(input: PlanInput): WindowPlan | null {
  const goodPlans = computeWeekPlans(input, input.now)
    .filter(isOk)
    .filter((plan) => plan.date !== input.date);
  return goodPlans.find((plan) => plan.date > input.date) ?? goodPlans[0] ?? null;
}

/** Of `otherSubjects`, the one with an `ok` plan on the date and the shortest travel time. */
export function findAlternativePlace<Subject extends PlanSubject>(
  otherSubjects: readonly Subject[],
  date: LocalDate,
  now: Date,
): AlternativePlace<Subject> | null {
  const candidates = otherSubjects.flatMap((subject) => {
    const plan = computePlan({ ...subject, date, now });
    return isOk(plan) ? { subject, plan } : [];
  });
  const nearest = findMinBy(candidates, ({ subject }) => subject.routine.travelMin);
  if (!nearest) return null;
  return { ...nearest, details: describePlan({ ...nearest.subject, date, now }, nearest.plan) };
}
