import type { ConfidenceLevel, ForecastHour, TideSource } from '../forecast/types';
import type { RoutineSettings } from '../records/routine';
import { dependsOnTide } from '../tide/tidePreference';
import { isStale } from './staleness';

/** Each reason lowers the confidence by one level. */
export type ConfidenceReason = 'stale' | 'missingRain' | 'lowConfidenceTide' | 'uncheckedLimit';

export interface Confidence {
  level: ConfidenceLevel;
  /** The level from lead time alone: high to 48 hours, medium to 5 days, then low. */
  leadTimeLevel: ConfidenceLevel;
  reasons: ConfidenceReason[];
}

interface ConfidenceInput {
  hours: readonly ForecastHour[];
  routine: RoutineSettings;
  tideSource: TideSource;
  now: Date;
}

const LEVELS: readonly ConfidenceLevel[] = ['high', 'medium', 'low'];

function hasUncheckedLimit(hour: ForecastHour, routine: RoutineSettings): boolean {
  const isUnchecked = (limit: number | null | undefined, value: number | null) =>
    typeof limit === 'number' && value === null;
  return (
    isUnchecked(routine.maxUvIndex, hour.uvIndex) ||
    isUnchecked(routine.maxGustKmh, hour.gustKmh) ||
    isUnchecked(routine.maxWaveM, hour.waveM)
  );
}

function listReasons({ hours, routine, tideSource, now }: ConfidenceInput): ConfidenceReason[] {
  const reasons: ConfidenceReason[] = [];
  if (hours.some((hour) => isStale(hour.issuedAt, now))) reasons.push('stale');
  if (hours.some((hour) => hour.rainPct === null)) reasons.push('missingRain');
  if (dependsOnTide(routine, tideSource) && tideSource.confidence === 'low') {
    reasons.push('lowConfidenceTide');
  }
  if (hours.some((hour) => hasUncheckedLimit(hour, routine))) reasons.push('uncheckedLimit');
  return reasons;
}

/** The confidence of a statement about `hours`, starting from the least certain of them. */
export function assessConfidence(input: ConfidenceInput): Confidence {
  const { hours } = input;
  const reasons = listReasons(input);
  if (hours.length === 0 || hours.some((hour) => hour.confidence === 'unknown')) {
    return { level: 'unknown', leadTimeLevel: 'unknown', reasons };
  }
  const levelIndex = Math.max(...hours.map((hour) => LEVELS.indexOf(hour.confidence)));
  return {
    level: LEVELS[levelIndex + reasons.length] ?? 'low',
    leadTimeLevel: LEVELS[levelIndex] ?? 'low',
    reasons,
  };
}
