import { memoizeByReference } from '../common/memoize';
import type { TidePoint } from '../forecast/types';

export type TideDirection = 'rising' | 'falling';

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

/** Rounded heights can be equal near an extreme; the extreme then decides, or the trend continues. */
function getSlope(from: TidePoint, to: TidePoint, trend: TideDirection | null): TideDirection {
  if (to.heightM !== from.heightM) return to.heightM > from.heightM ? 'rising' : 'falling';
  if (from.type === 'low' || to.type === 'high') return 'rising';
  if (from.type === 'high' || to.type === 'low') return 'falling';
  return trend ?? 'falling';
}

/** The points where the slope changes sign. The last point ends the series, with no direction. */
export const getTideTurns = memoizeByReference((tidePoints: readonly TidePoint[]) => {
  const turns: { timeMs: number; direction: TideDirection | null }[] = [];
  let trend: TideDirection | null = null;
  tidePoints.forEach((point, index) => {
    const next = tidePoints[index + 1];
    const direction = next ? getSlope(point, next, trend) : null;
    if (direction !== trend) turns.push({ timeMs: Date.parse(point.time), direction });
    trend = direction;
  });
  return turns;
});

/** The last sample at or before `timeMs` and the first one after it, by binary search. */
export function findNeighbors<Sample extends { timeMs: number }>(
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
