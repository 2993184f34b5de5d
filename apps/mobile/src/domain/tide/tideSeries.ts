import { memoizeByReference } from '../common/memoize';
import type { TidePoint } from '../forecast/types';

export interface TideSample {
  timeMs: number;
  heightM: number;
}

export interface TideExtreme extends TideSample {
  type: 'high' | 'low';
}

function parseExtremes(tidePoints: readonly TidePoint[]): TideExtreme[] {
  const extremes: TideExtreme[] = [];
  for (const { time, heightM, type } of tidePoints) {
    if (type !== 'intermediate') extremes.push({ timeMs: Date.parse(time), heightM, type });
  }
  return extremes;
}

/** The highs and lows, with parsed times. */
export const getTideExtremes = memoizeByReference(parseExtremes);

/** Every point, with parsed times. */
export const getTideSamples = memoizeByReference((tidePoints: readonly TidePoint[]): TideSample[] =>
  tidePoints.map(({ time, heightM }) => ({ timeMs: Date.parse(time), heightM })),
);

/** The last sample at or before `timeMs` and the first one after it, by binary search. */
export function findNeighbors<Sample extends TideSample>(
  samples: readonly Sample[],
  timeMs: number,
): { previous: Sample | null; next: Sample | null } {
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((samples[middle]?.timeMs ?? Infinity) <= timeMs) low = middle + 1;
    else high = middle;
  }
  return { previous: samples[low - 1] ?? null, next: samples[low] ?? null };
}
