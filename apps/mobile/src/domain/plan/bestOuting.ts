import { toEpochMs } from '../time/instant';
import type { AlternativePlace } from './alternatives';
import { hasWindow } from './computePlan';
import { describePlan } from './outingDetails';
import type { PlanSubject } from './types';
import { computeWeekPlans } from './week';

export type BestOutingReason =
  'onlyWindow' | 'onlyFullWindow' | 'fewestCautions' | 'longestRun' | 'lowestRain' | 'soonest';

export interface BestOuting<Subject extends PlanSubject> extends AlternativePlace<Subject> {
  /** The criterion that puts it ahead of the second-best outing. */
  reason: BestOutingReason;
}

interface Criterion {
  reason: BestOutingReason;
  /** Lower is better. */
  getCost: (outing: AlternativePlace) => number;
}

/** In order of precedence. */
const CRITERIA: readonly Criterion[] = [
  { reason: 'onlyFullWindow', getCost: ({ plan }) => (plan.status === 'ok' ? 0 : 1) },
  { reason: 'fewestCautions', getCost: ({ details }) => details.cautions.length },
  {
    reason: 'longestRun',
    getCost: ({ plan }) => toEpochMs(plan.windowStart) - toEpochMs(plan.goodUntil),
  },
  { reason: 'lowestRain', getCost: ({ details }) => details.conditions?.rainPct?.max ?? 100 },
  { reason: 'soonest', getCost: ({ plan }) => toEpochMs(plan.windowStart) },
];

function findDecidingCriterion(a: AlternativePlace, b: AlternativePlace): Criterion | undefined {
  return CRITERIA.find(({ getCost }) => getCost(a) !== getCost(b));
}

function compareOutings(a: AlternativePlace, b: AlternativePlace): number {
  const criterion = findDecidingCriterion(a, b);
  return criterion ? criterion.getCost(a) - criterion.getCost(b) : 0;
}

/** The best window of the next seven dates over all `subjects`. */
export function findBestOuting<Subject extends PlanSubject>(
  subjects: readonly Subject[],
  now: Date,
): BestOuting<Subject> | null {
  const [best, second] = subjects
    .flatMap((subject) =>
      computeWeekPlans(subject, now)
        .filter(hasWindow)
        .map((plan) => {
          const details = describePlan({ ...subject, date: plan.date, now }, plan);
          return { subject, plan, details };
        }),
    )
    .sort(compareOutings);
  if (!best) return null;
  if (!second) return { ...best, reason: 'onlyWindow' };
  return { ...best, reason: findDecidingCriterion(best, second)?.reason ?? 'soonest' };
}
