import type { Bounds } from '../../domain/common/statistics';

/** The values from `min` to `max`, `step` apart. */
export function listStops({ min, max }: Bounds, step = 1): number[] {
  const stopCount = Math.floor((max - min) / step) + 1;
  return Array.from({ length: stopCount }, (_, index) => min + index * step);
}

/** The first stop stands in for a `value` that is not a number. */
export function findNearestStopIndex(stops: readonly number[], value: number): number {
  const distances = stops.map((stop) => Math.abs(stop - value));
  return Math.max(0, distances.indexOf(Math.min(...distances)));
}
