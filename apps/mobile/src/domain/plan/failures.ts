import { findRange, removeDuplicates } from '../common/statistics';
import { MINUTE_MS, toIsoString } from '../time/instant';
import { getCompassPoint } from '../units/compass';
import { listCheckedHours, type CheckContext, type HourCheck } from './checkHour';
import type { Span } from './dayChecks';
import { FACTOR_BY_REASON, FACTORS, type Factor, type FailureReason } from './factors';
import type { FactorFailure, FailureDetail, ThresholdReason } from './types';

type FailureContext = Pick<CheckContext, 'routine' | 'allowed'>;

/** The hour's field and the routine's field that each reason compares. */
const THRESHOLD_FIELDS = {
  tooCold: { value: 'tempC', limit: 'tempMinC' },
  tooHot: { value: 'tempC', limit: 'tempMaxC' },
  tooCalm: { value: 'windKmh', limit: 'windMinKmh' },
  tooWindy: { value: 'windKmh', limit: 'windMaxKmh' },
  rainLikely: { value: 'rainPct', limit: 'maxRainPct' },
  uvTooHigh: { value: 'uvIndex', limit: 'maxUvIndex' },
  tooGusty: { value: 'gustKmh', limit: 'maxGustKmh' },
  wavesTooHigh: { value: 'waveM', limit: 'maxWaveM' },
} as const satisfies Record<ThresholdReason, object>;

function isThresholdReason(reason: FailureReason): reason is ThresholdReason {
  return reason in THRESHOLD_FIELDS;
}

/** Null for the leave and home limits, which apply to the span's exact ends and not to hours. */
function describeReason(
  reason: FailureReason,
  checks: readonly HourCheck[],
  { routine }: FailureContext,
): FailureDetail | null {
  const hours = listCheckedHours(checks);
  if (isThresholdReason(reason)) {
    const fields = THRESHOLD_FIELDS[reason];
    const observed = findRange(hours.map((hour) => hour[fields.value]));
    const limit = routine[fields.limit];
    return observed && typeof limit === 'number' ? { reason, observed, limit } : null;
  }
  switch (reason) {
    case 'wrongWindDirection': {
      // The mean of opposite directions could be an allowed one, so report the first hour's.
      const [observed = 'N'] = hours.map((hour) => getCompassPoint(hour.windDirDeg));
      return { reason, observed, limit: routine.windDirections ?? [] };
    }
    case 'leaveTooEarly':
    case 'homeTooLate':
    case 'tooLittleDaylight':
      return null;
    default:
      return { reason };
  }
}

function describeSchedule(span: Span, { routine, allowed }: FailureContext): FailureDetail[] {
  const travelMs = routine.travelMin * MINUTE_MS;
  const details: FailureDetail[] = [];
  if (routine.earliestLeaveTime && span.startMs < allowed.startMs) {
    const observed = toIsoString(span.startMs - travelMs);
    details.push({ reason: 'leaveTooEarly', observed, limit: routine.earliestLeaveTime });
  }
  if (routine.latestHomeTime && span.endMs > allowed.endMs) {
    const observed = toIsoString(span.endMs + travelMs);
    details.push({ reason: 'homeTooLate', observed, limit: routine.latestHomeTime });
  }
  return details;
}

function listChecksWithReason(checks: readonly HourCheck[], reason: FailureReason): HourCheck[] {
  return checks.filter((check) => check.reasons.includes(reason));
}

export function createFailure(detail: FailureDetail, isAllDay = false): FactorFailure {
  return { factor: FACTOR_BY_REASON[detail.reason], isAllDay, ...detail };
}

/** Why a span fails, in factor order. A reason that fails all `dayChecks` is described over them. */
export function describeFailures(
  context: FailureContext,
  span: Span,
  dayChecks: readonly HourCheck[] = [],
): FactorFailure[] {
  const failures = describeSchedule(span, context).map((detail) => createFailure(detail));
  for (const reason of removeDuplicates(span.checks.flatMap((check) => check.reasons))) {
    const dayFailures = listChecksWithReason(dayChecks, reason);
    const isAllDay = dayChecks.length > 0 && dayFailures.length === dayChecks.length;
    const failingChecks = isAllDay ? dayFailures : listChecksWithReason(span.checks, reason);
    const detail = describeReason(reason, failingChecks, context);
    if (detail) failures.push(createFailure(detail, isAllDay));
  }
  return failures.sort((a, b) => FACTORS.indexOf(a.factor) - FACTORS.indexOf(b.factor));
}

export function listFailingFactors(failures: readonly FactorFailure[]): Factor[] {
  return removeDuplicates(failures.map((failure) => failure.factor));
}
