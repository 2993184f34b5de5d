import { distance } from '@turf/distance';
import type { Coordinates } from '../schemas/coordinates.schema.js';

/** The great-circle distance between two points. */
export function measureDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}
