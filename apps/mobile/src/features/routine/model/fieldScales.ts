import { listStops } from '../../../components/slider/sliderStops';
import type { Bounds } from '../../../domain/common/statistics';
import { ROUTINE_BOUNDS, type RoutineSettings } from '../../../domain/records/routine';
import {
  convertToMetric,
  getDisplayBounds,
  toDisplayValue,
  type Unit,
} from '../../../domain/units/conversion';
import type { Formatter } from '../../../i18n/createFormatter';

export type NumberFieldName = {
  [Name in keyof RoutineSettings]-?: NonNullable<RoutineSettings[Name]> extends number
    ? Name
    : never;
}[keyof RoutineSettings];

/** How a stored number is shown and entered. `bounds` and `stops` are in the display unit. */
export interface FieldScale {
  unitLabel: string;
  bounds: Bounds;
  stops: number[];
  toDisplay: (storedValue: number) => number;
  toStored: (displayValue: number) => number;
  formatValue: (storedValue: number) => string;
}

const TYPED_FRACTION_DIGITS = 2;

// Short durations are the common ones, so they get most of the track.
const TRAVEL_STOPS = [
  ...listStops({ min: ROUTINE_BOUNDS.travelMin.min, max: 90 }, 5),
  ...listStops({ min: 105, max: 180 }, 15),
  ...listStops({ min: 240, max: ROUTINE_BOUNDS.travelMin.max }, 60),
];
const STAY_STOPS = [
  ...listStops({ min: ROUTINE_BOUNDS.stayMin.min, max: 240 }, 15),
  ...listStops({ min: 270, max: 360 }, 30),
  ...listStops({ min: 420, max: ROUTINE_BOUNDS.stayMin.max }, 60),
];

function createUnitScale(
  format: Formatter,
  storedBounds: Bounds,
  unit: Unit,
  step = 1,
): FieldScale {
  const bounds = getDisplayBounds(storedBounds, unit);
  const unitLabel = format.t(`common.unit.${unit}`);

  /** Decimals typed in this unit are kept; a value that came from another unit is rounded. */
  function toDisplay(storedValue: number): number {
    const precise = toDisplayValue(storedValue, unit, TYPED_FRACTION_DIGITS);
    const isTyped =
      !Number.isInteger(storedValue) && convertToMetric(precise, unit) === storedValue;
    if (isTyped || storedValue > storedBounds.max) return precise;
    // 80 km/h would round to 50 mph, which is above the maximum.
    return Math.min(toDisplayValue(storedValue, unit, step < 1 ? 1 : 0), bounds.max);
  }

  return {
    unitLabel,
    bounds,
    stops: listStops(bounds, step),
    toDisplay,
    toStored: (displayValue) => convertToMetric(displayValue, unit),
    formatValue: (storedValue) =>
      `${format.formatNumber(toDisplay(storedValue))}\u00A0${unitLabel}`,
  };
}

function createUnitlessScale(
  bounds: Bounds,
  options: Pick<FieldScale, 'unitLabel' | 'stops' | 'formatValue'>,
): FieldScale {
  return { ...options, bounds, toDisplay: (value) => value, toStored: (value) => value };
}

export function createFieldScales(format: Formatter): Record<NumberFieldName, FieldScale> {
  const { t, units } = format;
  const temperature = createUnitScale(format, ROUTINE_BOUNDS.tempC, units.temperature);
  const wind = createUnitScale(format, ROUTINE_BOUNDS.windKmh, units.wind);
  const duration = { unitLabel: t('routine.unit.minutes'), formatValue: format.formatDuration };
  const waveStep = units.height === 'm' ? 0.25 : 1;
  return {
    tempMinC: temperature,
    tempMaxC: temperature,
    windMinKmh: wind,
    windMaxKmh: wind,
    maxRainPct: createUnitlessScale(ROUTINE_BOUNDS.maxRainPct, {
      unitLabel: t('routine.unit.percent'),
      stops: listStops(ROUTINE_BOUNDS.maxRainPct, 5),
      formatValue: format.formatPercent,
    }),
    travelMin: createUnitlessScale(ROUTINE_BOUNDS.travelMin, { ...duration, stops: TRAVEL_STOPS }),
    stayMin: createUnitlessScale(ROUTINE_BOUNDS.stayMin, { ...duration, stops: STAY_STOPS }),
    maxUvIndex: createUnitlessScale(ROUTINE_BOUNDS.maxUvIndex, {
      unitLabel: t('weather.measure.uv'),
      stops: listStops(ROUTINE_BOUNDS.maxUvIndex),
      formatValue: format.formatNumber,
    }),
    maxGustKmh: createUnitScale(format, ROUTINE_BOUNDS.maxGustKmh, units.wind),
    maxWaveM: createUnitScale(format, ROUTINE_BOUNDS.maxWaveM, units.height, waveStep),
  };
}
