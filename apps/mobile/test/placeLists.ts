import type { Place } from '../src/domain/records/place';
import { buildPlace, buildRoutine } from './builders';

/** Places with distinct ids and latitudes, in order, each with the default routine. */
export function buildPlaceRecords(overrides: Partial<Place>[]) {
  const places = overrides.map((fields, order) => {
    const id = `00000000-0000-4000-8000-${String(order + 1).padStart(12, '0')}`;
    return buildPlace({ id, order, lat: 38 + order / 100, ...fields });
  });
  return { places, routines: places.map(({ id }) => buildRoutine({ placeId: id })) };
}

export function buildNumberedPlaces(placeCount: number) {
  return buildPlaceRecords(
    Array.from({ length: placeCount }, (_, index) => ({ name: `Beach ${index + 1}` })),
  );
}
