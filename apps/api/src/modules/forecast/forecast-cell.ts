import type { Coordinates } from '../../common/schemas/coordinates.schema.js';

/** 0.01° is about 1 km, finer than the provider's models. */
const CELLS_PER_DEGREE = 100;

/** Places in one cell share their cached provider responses. */
export function roundToCell({ lat, lon }: Coordinates): Coordinates {
  const roundDegrees = (degrees: number) =>
    Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}
