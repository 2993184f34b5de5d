import { memoizeByReference } from '../common/memoize';
import { getRange } from '../common/statistics';
import type { TidePoint } from '../forecast/types';
import { MINUTE_MS, toEpochMs, type Instant, type Interval } from '../time/instant';
import {
  findNeighbors,
  getTideExtremes,
  getTideSamples,
  getTideTurns,
  type TideDirection,
  type TideExtreme,
  type TideSample,
} from './tideSeries';

export type { TideDirection };

export interface TideState {
  heightM: number;
  /** 0 at the lowest point of the series and 1 at its highest. */
  level: number;
  direction: TideDirection;
  previousExtreme: TideExtreme | null;
  nextExtreme: TideExtreme | null;
}

const getHeightRange = memoizeByReference((tidePoints: readonly TidePoint[]) =>
  getRange(tidePoints.map((point) => point.heightM)),
);

/** The sign of the slope between the surrounding points. Null outside the points. */
export function getTideDirection(
  tidePoints: readonly TidePoint[],
  timeMs: number,
): TideDirection | null {
  return findNeighbors(getTideTurns(tidePoints), timeMs).previous?.direction ?? null;
}

/**
 * Interpolates along the half cosine between the surrounding extremes, so the curve is smooth and
 * passes through every point, with or without intermediate points. Null outside the points.
 */
export function getTideHeight(tidePoints: readonly TidePoint[], timeMs: number): number | null {
  const { previous, next } = findNeighbors(getTideSamples(tidePoints), timeMs);
  if (previous?.timeMs === timeMs) return previous.heightM;
  if (!previous || !next) return null;
  const { previous: start, next: end } = findNeighbors(getTideExtremes(tidePoints), timeMs);
  const ease = (epochMs: number) =>
    start && end
      ? Math.cos((Math.PI * (epochMs - start.timeMs)) / (end.timeMs - start.timeMs))
      : epochMs;
  const fraction =
    (ease(timeMs) - ease(previous.timeMs)) / (ease(next.timeMs) - ease(previous.timeMs));
  return previous.heightM + (next.heightM - previous.heightM) * fraction;
}

export function getTideState(tidePoints: readonly TidePoint[], instant: Instant): TideState | null {
  const timeMs = toEpochMs(instant);
  const heightM = getTideHeight(tidePoints, timeMs);
  const direction = getTideDirection(tidePoints, timeMs);
  if (heightM === null || direction === null) return null;
  const { min, max } = getHeightRange(tidePoints);
  const { previous, next } = findNeighbors(getTideExtremes(tidePoints), timeMs);
  return {
    heightM,
    level: max > min ? (heightM - min) / (max - min) : 0.5,
    direction,
    previousExtreme: previous,
    nextExtreme: next,
  };
}

export function listTideExtremes(
  tidePoints: readonly TidePoint[],
  { startMs, endMs }: Interval,
): TideExtreme[] {
  return getTideExtremes(tidePoints).filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}

/** Evenly spaced heights for a chart, both ends included. Times outside the points are omitted. */
export function sampleTideCurve(
  tidePoints: readonly TidePoint[],
  { startMs, endMs }: Interval,
  stepMin = 10,
): TideSample[] {
  const samples: TideSample[] = [];
  for (let timeMs = startMs; timeMs <= endMs; timeMs += stepMin * MINUTE_MS) {
    const heightM = getTideHeight(tidePoints, timeMs);
    if (heightM !== null) samples.push({ timeMs, heightM });
  }
  return samples;
}
