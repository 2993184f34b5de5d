import { floorToHour } from '../time/instant';
import { checkDaylightHours, createCheckContext } from './dayChecks';
import { listActiveFactors } from './factors';
import type { PlanInput } from './types';

const BEST_HOUR_COUNT = 3;

export interface BestHour {
  /** The forecast hour's own `time`. */
  time: string;
  /** The share of the active factors that the hour meets, 0 to 1. */
  score: number;
}

/** The top hours of the date's remaining daylight, best first and the earlier on a tie. */
export function listBestHours(input: PlanInput): BestHour[] {
  const factorCount = listActiveFactors(input.routine).length;
  return checkDaylightHours(createCheckContext(input), floorToHour(input.now))
    .flatMap(({ timeMs, hour, reasons }) =>
      hour && !reasons.includes('thunderstorm')
        ? { timeMs, time: hour.time, score: (factorCount - reasons.length) / factorCount }
        : [],
    )
    .sort((a, b) => b.score - a.score || a.timeMs - b.timeMs)
    .slice(0, BEST_HOUR_COUNT)
    .map(({ time, score }) => ({ time, score }));
}
