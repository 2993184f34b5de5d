import type { TidePoint, TideSource } from '../forecast/types';
import type { RoutineSettings, TidePreference } from '../records/routine';
import { MINUTE_MS } from '../time/instant';
import { findNeighbors, getTideExtremes } from './tideSeries';
import { getTideDirection } from './tideState';

const NEAR_EXTREME_MIN = 90;

/** How long "near high" and "near low" last. */
const TIDE_WINDOW_MIN = 2 * NEAR_EXTREME_MIN;

/** False at an inland place or one with a negligible tide. */
export function isTidal({ kind }: Pick<TideSource, 'kind'>): boolean {
  return kind !== 'inland' && kind !== 'negligible';
}

export function dependsOnTide(
  routine: Pick<RoutineSettings, 'tidePref'>,
  tideSource: Pick<TideSource, 'kind'>,
): boolean {
  return routine.tidePref !== 'any' && isTidal(tideSource);
}

export function exceedsTideWindow(routine: Pick<RoutineSettings, 'tidePref' | 'stayMin'>): boolean {
  const needsExtreme = routine.tidePref === 'nearHigh' || routine.tidePref === 'nearLow';
  return needsExtreme && routine.stayMin > TIDE_WINDOW_MIN;
}

function isNearExtreme(tidePoints: readonly TidePoint[], type: 'high' | 'low', timeMs: number) {
  const { previous, next } = findNeighbors(getTideExtremes(tidePoints), timeMs);
  const marginMs = NEAR_EXTREME_MIN * MINUTE_MS;
  if (previous?.type === type && timeMs - previous.timeMs <= marginMs) return true;
  if (next?.type === type && next.timeMs - timeMs <= marginMs) return true;
  const isCovered = (previous && next) || getTideDirection(tidePoints, timeMs);
  return isCovered ? false : null;
}

/** Null when `tidePoints` do not cover `timeMs`. */
export function matchesTidePreference(
  tidePoints: readonly TidePoint[],
  preference: TidePreference,
  timeMs: number,
): boolean | null {
  if (preference === 'any') return true;
  if (preference === 'nearHigh') return isNearExtreme(tidePoints, 'high', timeMs);
  if (preference === 'nearLow') return isNearExtreme(tidePoints, 'low', timeMs);
  const direction = getTideDirection(tidePoints, timeMs);
  return direction === null ? null : direction === preference;
}
