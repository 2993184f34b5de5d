import type { Station } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import { HOUR_MS } from '../../../common/time/durations.js';
import {
  computeMeanRangeM,
  extendRange,
  MIN_MEAN_RANGE_M,
  normalizeExtremes,
  type Extreme,
  type TideCurve,
  type TimeRange,
} from './tide-curve.js';

/** Extremes just outside a range decide whether those at its edges are merged or removed. */
const NORMALIZATION_MARGIN_MS = 12 * HOUR_MS;

/** One fixed spring-neap cycle, so that a station's mean range is the same for every request. */
const MEAN_RANGE_PERIOD = {
  start: new Date('2020-04-01T00:00:00Z'),
  end: new Date('2020-04-15T00:00:00Z'),
};

/** Returns the chart datum, or mean sea level when the station does not relate the two. */
export function getDatum({ chart_datum: name, datums }: Station) {
  const meanSeaLevelM = datums.MSL;
  const chartDatumM = name === undefined ? undefined : datums[name];
  return name === undefined || meanSeaLevelM === undefined || chartDatumM === undefined
    ? { name: 'MSL', meanSeaLevelM: 0 }
    : { name, meanSeaLevelM: meanSeaLevelM - chartDatumM };
}

function createPredictor(station: Station) {
  return createTidePredictor(station.harmonic_constituents, {
    offset: getDatum(station).meanSeaLevelM,
  });
}

export function predictExtremes(station: Station, range: TimeRange): Extreme[] {
  const extremes = createPredictor(station).getExtremesPrediction({
    ...extendRange(range, NORMALIZATION_MARGIN_MS),
    offsets: station.offsets,
  });
  return normalizeExtremes(
    extremes.map(({ time, level, high }) => ({
      timeMs: time.getTime(),
      heightM: level,
      type: high ? 'high' : 'low',
    })),
  );
}

export function predictMeanRangeM(station: Station): number {
  return computeMeanRangeM(predictExtremes(station, MEAN_RANGE_PERIOD));
}

export function hasTide(station: Station): boolean {
  return predictMeanRangeM(station) >= MIN_MEAN_RANGE_M;
}

export function predictStationCurve(station: Station, range: TimeRange): TideCurve {
  const timeline = createPredictor(station).getTimelinePrediction({
    ...range,
    timeFidelity: HOUR_MS / 1000,
    offsets: station.offsets,
  });
  return {
    extremes: predictExtremes(station, range),
    hourlyLevels: timeline.map(({ time, level }) => ({ timeMs: time.getTime(), heightM: level })),
  };
}
