import type { RoutineSettings } from '../records/routine';

const CORE_FACTORS = ['daylight', 'temperature', 'wind', 'rain', 'tide'] as const;

/** Each personal limit's factor, and the routine field that sets it. */
const LIMIT_FIELDS = {
  uv: 'maxUvIndex',
  gust: 'maxGustKmh',
  wave: 'maxWaveM',
  windDirection: 'windDirections',
  earliestLeave: 'earliestLeaveTime',
  latestHome: 'latestHomeTime',
} as const;

type LimitFactor = keyof typeof LIMIT_FIELDS;
export type Factor = (typeof CORE_FACTORS)[number] | LimitFactor;

const LIMIT_FACTORS = Object.keys(LIMIT_FIELDS) as LimitFactor[];

/** In display order. */
export const FACTORS: readonly Factor[] = [...CORE_FACTORS, ...LIMIT_FACTORS];

/** The ways in which a factor can fail. */
export const FACTOR_BY_REASON = {
  polarNight: 'daylight',
  beforeSunrise: 'daylight',
  afterSunset: 'daylight',
  tooLittleDaylight: 'daylight',
  tooCold: 'temperature',
  tooHot: 'temperature',
  tooCalm: 'wind',
  tooWindy: 'wind',
  thunderstorm: 'rain',
  rainLikely: 'rain',
  tideNotRising: 'tide',
  tideNotFalling: 'tide',
  tideTooLow: 'tide',
  tideTooHigh: 'tide',
  uvTooHigh: 'uv',
  tooGusty: 'gust',
  wavesTooHigh: 'wave',
  wrongWindDirection: 'windDirection',
  leaveTooEarly: 'earliestLeave',
  homeTooLate: 'latestHome',
} as const satisfies Record<string, Factor>;

export type FailureReason = keyof typeof FACTOR_BY_REASON;

/** The five core factors, then the personal limits that the routine sets. */
export function listActiveFactors(routine: RoutineSettings): Factor[] {
  const isSet = (factor: LimitFactor) => (routine[LIMIT_FIELDS[factor]] ?? null) !== null;
  return [...CORE_FACTORS, ...LIMIT_FACTORS.filter(isSet)];
}
