import { HOUR_MS, MINUTE_MS } from '../../../common/time/durations.js';
import type { TidePoint } from '../tides.schemas.js';

/** A reversal this brief and this small is a ripple on the curve, as in a double low water. */
const MAX_RIPPLE_DURATION_MS = 2.5 * HOUR_MS;
const MAX_RIPPLE_HEIGHT_M = 0.3;
/** A diurnal tide rises for about 12.4 hours; a slower change is weather or a gap in the data. */
const MAX_HALF_CYCLE_MS = 18 * HOUR_MS;

/** A tide with a smaller mean range is negligible. */
export const MIN_MEAN_RANGE_M = 0.15;

export interface Level {
  timeMs: number;
  heightM: number;
}

export interface Extreme extends Level {
  type: 'high' | 'low';
}

export interface TideCurve {
  extremes: Extreme[];
  hourlyLevels: Level[];
}

export interface TimeRange {
  start: Date;
  end: Date;
}

export function extendRange({ start, end }: TimeRange, marginMs: number): TimeRange {
  return { start: new Date(start.getTime() - marginMs), end: new Date(end.getTime() + marginMs) };
}

function listHalfCycles(extremes: Extreme[]) {
  return extremes.slice(1).map((to, index) => ({
    index,
    durationMs: to.timeMs - extremes[index]!.timeMs,
    rangeM: Math.abs(to.heightM - extremes[index]!.heightM),
  }));
}

/** Keeps the highest of consecutive highs and the lowest of consecutive lows. */
function mergeConsecutiveExtremes(extremes: Extreme[]): Extreme[] {
  const merged: Extreme[] = [];
  for (const extreme of extremes) {
    const previous = merged.at(-1);
    if (previous?.type !== extreme.type) {
      merged.push(extreme);
    } else if (extreme.heightM > previous.heightM === (extreme.type === 'high')) {
      merged[merged.length - 1] = extreme;
    }
  }
  return merged;
}

function findSmallestRipple(extremes: Extreme[]) {
  return listHalfCycles(extremes)
    .filter(({ durationMs }) => durationMs < MAX_RIPPLE_DURATION_MS)
    .filter(({ rangeM }) => rangeM < MAX_RIPPLE_HEIGHT_M)
    .sort((first, second) => first.rangeM - second.rangeM)[0];
}

/**
 * Returns alternating highs and lows in time order. Ripples are removed, or the bump in a double
 * low water would pass as a high tide; the smallest goes first, so the outer extreme remains.
 */
export function normalizeExtremes(extremes: Extreme[]): Extreme[] {
  const normalized = mergeConsecutiveExtremes(
    [...extremes].sort((first, second) => first.timeMs - second.timeMs),
  );
  let ripple = findSmallestRipple(normalized);
  while (ripple) {
    normalized.splice(ripple.index, 2);
    ripple = findSmallestRipple(normalized);
  }
  return normalized;
}

/** Returns the mean rise or fall between normalized `extremes`; 0 when there is none. */
export function computeMeanRangeM(extremes: Extreme[]): number {
  const halfCycles = listHalfCycles(extremes).filter(
    ({ durationMs }) => durationMs <= MAX_HALF_CYCLE_MS,
  );
  return halfCycles.reduce((sum, { rangeM }) => sum + rangeM / halfCycles.length, 0);
}

/** Returns the points of `curve` within `range`, sorted, at most one per minute. */
export function buildTidePoints(curve: TideCurve, range: TimeRange): TidePoint[] {
  const intermediates = curve.hourlyLevels.map((level) => ({
    ...level,
    type: 'intermediate' as const,
  }));
  // Extremes are inserted last, so that they replace an hourly level of the same minute.
  const pointsByTime = new Map(
    [...intermediates, ...curve.extremes].map((point) => [
      Math.round(point.timeMs / MINUTE_MS) * MINUTE_MS,
      point,
    ]),
  );
  return [...pointsByTime]
    .filter(([timeMs]) => timeMs >= range.start.getTime() && timeMs <= range.end.getTime())
    .sort(([firstTimeMs], [secondTimeMs]) => firstTimeMs - secondTimeMs)
    .map(([timeMs, { heightM, type }]) => ({
      time: new Date(timeMs).toISOString(),
      heightM: Math.round(heightM * 1000) / 1000,
      type,
    }));
}
