import type { Bounds } from '../common/statistics';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const WIND_UNITS = ['kmh', 'mph', 'knots'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type WindUnit = (typeof WIND_UNITS)[number];

export interface DisplayUnits {
  temperature: 'celsius' | 'fahrenheit';
  wind: WindUnit;
  height: 'm' | 'ft';
  distance: 'km' | 'mi';
}

export type Unit = DisplayUnits[keyof DisplayUnits];

const SYSTEM_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: { temperature: 'celsius', wind: 'kmh', height: 'm', distance: 'km' },
  imperial: { temperature: 'fahrenheit', wind: 'mph', height: 'ft', distance: 'mi' },
};

/** The size of each unit in its stored unit: °C, km/h, m or km. */
const METRIC_SCALE: Record<Exclude<Unit, 'fahrenheit'>, number> = {
  celsius: 1,
  kmh: 1,
  mph: 1.609344,
  knots: 1.852,
  m: 1,
  ft: 0.3048,
  km: 1,
  mi: 1.609344,
};

/** `windUnit` overrides the system's wind unit. */
export function getDisplayUnits(system: UnitSystem, windUnit?: WindUnit | null): DisplayUnits {
  return windUnit ? { ...SYSTEM_UNITS[system], wind: windUnit } : SYSTEM_UNITS[system];
}

/** Unrounded, so that a typed value survives being stored and displayed again. */
export function convertToMetric(value: number, unit: Unit): number {
  return unit === 'fahrenheit' ? ((value - 32) * 5) / 9 : value * METRIC_SCALE[unit];
}

function convertFromMetric(metricValue: number, unit: Unit): number {
  return unit === 'fahrenheit' ? (metricValue * 9) / 5 + 32 : metricValue / METRIC_SCALE[unit];
}

export function toDisplayValue(metricValue: number, unit: Unit, fractionDigits = 0): number {
  const scale = 10 ** fractionDigits;
  // Adding 0 turns -0, which formats as "-0", into 0.
  return Math.round(convertFromMetric(metricValue, unit) * scale) / scale + 0;
}

/** The smallest whole display value whose metric value is at least `metricValue`. */
export function ceilToDisplayValue(metricValue: number, unit: Unit): number {
  const nearest = toDisplayValue(metricValue, unit);
  return convertToMetric(nearest, unit) < metricValue ? nearest + 1 : nearest;
}

/** The largest whole display value whose metric value is at most `metricValue`. */
export function floorToDisplayValue(metricValue: number, unit: Unit): number {
  const nearest = toDisplayValue(metricValue, unit);
  return convertToMetric(nearest, unit) > metricValue ? nearest - 1 : nearest;
}

/** The whole display values that lie inside metric bounds. */
export function getDisplayBounds({ min, max }: Bounds, unit: Unit): Bounds {
  return { min: ceilToDisplayValue(min, unit), max: floorToDisplayValue(max, unit) };
}
