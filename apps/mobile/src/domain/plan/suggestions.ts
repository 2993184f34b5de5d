import { sumValues } from '../common/statistics';
import { routineSettingsSchema, type RoutineSettings } from '../records/routine';
import { getDurationMin } from '../time/instant';
import type { DisplayUnits } from '../units/conversion';
import type { CheckContext } from './checkHour';
import { computePlan } from './computePlan';
import {
  checkReachableHours,
  createCheckContext,
  listRuns,
  listSpans,
  type Span,
} from './dayChecks';
import { describeFailures } from './failures';
import {
  ANY_TIDE_CHANGE,
  findChangeForFailure,
  shortenStay,
  type RoutineChange,
  type WeightedChange,
} from './routineChange';
import type { PlanInput, WindowPlan } from './types';

const MAX_SUGGESTION_COUNT = 3;

export interface RoutineSuggestion {
  /** Usually one. Several when no subset of them opens a window. */
  changes: RoutineChange[];
  /** The `ok` plan that the changed routine gives. */
  plan: WindowPlan;
}

export function applyRoutineChanges<Settings extends RoutineSettings>(
  routine: Settings,
  changes: readonly RoutineChange[],
): Settings {
  return changes.reduce((changed, { field, value }) => ({ ...changed, [field]: value }), routine);
}

/** The changes that make the span suitable, or null when one of its failures must stand. */
function listSpanChanges(
  context: CheckContext,
  span: Span,
  units: DisplayUnits,
  timezone: string,
): WeightedChange[] | null {
  const changes = describeFailures(context, span).map((failure) =>
    findChangeForFailure(failure, units, timezone),
  );
  const lacksTide = span.checks.some((check) => check.uncheckedFactors.includes('tide'));
  if (lacksTide && !changes.includes(ANY_TIDE_CHANGE)) changes.push(ANY_TIDE_CHANGE);
  return changes.every((change) => change !== null) ? changes : null;
}

/** Sets of changes that may open a window: the fewest fields first, then the lowest cost. */
function listCandidates(input: PlanInput, units: DisplayUnits): RoutineChange[][] {
  const { place, routine, now } = input;
  const context = createCheckContext(input);
  const checks = checkReachableHours(context, now);
  const getCost = (changes: WeightedChange[]) => sumValues(changes.map(({ cost }) => cost));
  return [
    ...listRuns(context, checks).map((run) => [shortenStay(routine, getDurationMin(run))]),
    ...listSpans(checks, routine.stayMin).map((span) =>
      listSpanChanges(context, span, units, place.timezone),
    ),
  ]
    .filter((changes) => changes !== null)
    .sort((a, b) => a.length - b.length || getCost(a) - getCost(b))
    .map((changes) => changes.map(({ change }) => change));
}

function includesFields(changes: RoutineChange[], subset: RoutineChange[]): boolean {
  return subset.every(({ field }) => changes.some((change) => change.field === field));
}

/**
 * The smallest routine changes that give an `ok` plan, best first; empty when it is already `ok`.
 * Daylight, thunderstorm, gust, wave, wind direction and UV limits are never relaxed.
 */
export function suggestRoutineChanges(input: PlanInput, units: DisplayUnits): RoutineSuggestion[] {
  if (computePlan(input).status === 'ok') return [];
  const suggestions: RoutineSuggestion[] = [];
  for (const changes of listCandidates(input, units)) {
    if (suggestions.some((smaller) => includesFields(changes, smaller.changes))) continue;
    const routine = applyRoutineChanges(input.routine, changes);
    if (!routineSettingsSchema.safeParse(routine).success) continue;
    const plan = computePlan({ ...input, routine });
    if (plan.status === 'ok') suggestions.push({ changes, plan });
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
