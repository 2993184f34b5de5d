import type { RoutineSettings, TidePreference } from '../records/routine';
import { MINUTE_MS, toEpochMs } from '../time/instant';
import { getLocalClock, resolveLocalTime, type LocalTime } from '../time/zonedTime';
import {
  ceilToDisplayValue,
  convertToMetric,
  floorToDisplayValue,
  toDisplayValue,
  type DisplayUnits,
  type Unit,
} from '../units/conversion';
import type { FactorFailure } from './types';

type RangeField = 'tempMinC' | 'tempMaxC' | 'windMinKmh' | 'windMaxKmh';

/** `value` is what the routine stores. */
export type RoutineChange =
  | {
      field: RangeField | 'maxRainPct' | 'stayMin';
      value: number;
      /** The new value: a whole number in the display unit, percent or minutes. */
      displayValue: number;
      /** Its distance from the current value as displayed; at least 1. */
      displayDelta: number;
    }
  | { field: 'tidePref'; value: TidePreference }
  | { field: 'earliestLeaveTime' | 'latestHomeTime'; value: LocalTime };

/** `cost` makes changes of different fields comparable. */
export interface WeightedChange {
  change: RoutineChange;
  cost: number;
}

/** The amounts that count as one unit of cost. */
const COST_STEP = { tempC: 2, windKmh: 5, rainPct: 10, minutes: 30 } as const;

/** Dropping the tide preference changes the kind of outing, so it ranks after modest changes. */
export const ANY_TIDE_CHANGE: WeightedChange = {
  change: { field: 'tidePref', value: 'any' },
  cost: 4,
};

function widenRange(
  field: RangeField,
  observed: number,
  limit: number,
  unit: Unit,
): WeightedChange {
  const displayValue = (observed > limit ? ceilToDisplayValue : floorToDisplayValue)(
    observed,
    unit,
  );
  const value = convertToMetric(displayValue, unit);
  const displayDelta = Math.max(1, Math.abs(displayValue - toDisplayValue(limit, unit)));
  const step = field === 'tempMinC' || field === 'tempMaxC' ? COST_STEP.tempC : COST_STEP.windKmh;
  return {
    change: { field, value, displayValue, displayDelta },
    cost: Math.abs(value - limit) / step,
  };
}

function changeInteger(field: 'maxRainPct' | 'stayMin', value: number, current: number) {
  const displayDelta = Math.abs(value - current);
  const step = field === 'stayMin' ? COST_STEP.minutes : COST_STEP.rainPct;
  return { change: { field, value, displayValue: value, displayDelta }, cost: displayDelta / step };
}

export function shortenStay(routine: RoutineSettings, stayMin: number): WeightedChange {
  return changeInteger('stayMin', stayMin, routine.stayMin);
}

function moveTimeLimit(
  field: 'earliestLeaveTime' | 'latestHomeTime',
  { observed, limit }: { observed: string; limit: LocalTime },
  timezone: string,
): WeightedChange {
  const { date, time } = getLocalClock(observed, timezone);
  const deltaMs = Math.abs(toEpochMs(observed) - resolveLocalTime(date, limit, timezone));
  return { change: { field, value: time }, cost: deltaMs / MINUTE_MS / COST_STEP.minutes };
}

/** The smallest change that removes a failure. Null for a limit that protects the person. */
export function findChangeForFailure(
  failure: FactorFailure,
  units: DisplayUnits,
  timezone: string,
): WeightedChange | null {
  switch (failure.reason) {
    case 'tooCold':
      return widenRange('tempMinC', failure.observed.min, failure.limit, units.temperature);
    case 'tooHot':
      return widenRange('tempMaxC', failure.observed.max, failure.limit, units.temperature);
    case 'tooCalm':
      return widenRange('windMinKmh', failure.observed.min, failure.limit, units.wind);
    case 'tooWindy':
      return widenRange('windMaxKmh', failure.observed.max, failure.limit, units.wind);
    case 'rainLikely':
      return changeInteger('maxRainPct', Math.ceil(failure.observed.max), failure.limit);
    case 'leaveTooEarly':
      return moveTimeLimit('earliestLeaveTime', failure, timezone);
    case 'homeTooLate':
      return moveTimeLimit('latestHomeTime', failure, timezone);
    default:
      return failure.factor === 'tide' ? ANY_TIDE_CHANGE : null;
  }
}
