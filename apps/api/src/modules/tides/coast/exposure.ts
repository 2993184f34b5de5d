import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import { LocalPlane } from './local-plane.js';

const BEARING_COUNT = 24;
const BEARINGS = Array.from({ length: BEARING_COUNT }, (_, index) => {
  const radians = (2 * Math.PI * index) / BEARING_COUNT;
  return { east: Math.sin(radians), north: Math.cos(radians) };
});

/** From 250 m to 29 km, densest near the origin, where a narrow barrier island decides. */
const SAMPLE_DISTANCES_KM = Array.from({ length: 27 }, (_, index) => 0.25 * 1.2 ** index);

/** A straight coast has open sea on half of its bearings; a wide bay has it on about this share. */
const FULLY_EXPOSED_SHARE = 0.3;

export function isSeaWithin(coordinates: Coordinates, radiusKm: number): boolean {
  const plane = new LocalPlane(coordinates);
  return SAMPLE_DISTANCES_KM.filter((km) => km <= radiusKm).some((km) =>
    BEARINGS.some(({ east, north }) => plane.isSeaAt(east * km, north * km)),
  );
}

/**
 * Returns 0 for a lagoon, river or harbour and up to 1 for an open coast, from the share of
 * bearings that meet no land. Land within `toleranceKm` is the point's own shore and is ignored.
 */
export function measureExposure(coordinates: Coordinates, toleranceKm: number): number {
  const plane = new LocalPlane(coordinates);
  const distancesKm = SAMPLE_DISTANCES_KM.filter((km) => km > toleranceKm);
  const openBearings = BEARINGS.filter(({ east, north }) =>
    distancesKm.every((km) => plane.isSeaAt(east * km, north * km)),
  );
  return Math.min(openBearings.length / BEARING_COUNT / FULLY_EXPOSED_SHARE, 1);
}
