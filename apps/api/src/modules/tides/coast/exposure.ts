import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import { LocalPlane } from './local-plane.js';
import { isSea, type Mask } from './masks.js';

const BEARING_COUNT = 24;
const BEARINGS = Array.from({ length: BEARING_COUNT }, (_, index) => {
  const radians = (2 * Math.PI * index) / BEARING_COUNT;
  return { east: Math.sin(radians), north: Math.cos(radians) };
});

/** Shorter than a cell of the sea mask, so that a ray cannot step over a barrier island. */
const STEP_KM = 0.15;
const OPEN_SEA_DISTANCE_KM = 60;
/** A straight coast has open sea on half of its bearings; a wide bay has it on about this share. */
const FULLY_EXPOSED_SHARE = 0.3;

const isLand: Mask = (lat, lon) => !isSea(lat, lon);

/** Counts the bearings on which `mask` is set between `fromKm` and `toKm`. */
function countBearingsWith(
  mask: Mask,
  origin: Coordinates,
  [fromKm, toKm]: [number, number],
): number {
  const plane = new LocalPlane(origin);
  return BEARINGS.filter(({ east, north }) => {
    for (let km = fromKm; km <= toKm; km += STEP_KM) {
      if (plane.sampleMask(mask, east * km, north * km)) return true;
    }
    return false;
  }).length;
}

export function isMaskWithin(mask: Mask, origin: Coordinates, radiusKm: number): boolean {
  return countBearingsWith(mask, origin, [0, radiusKm]) > 0;
}

export function isSeaWithin(origin: Coordinates, radiusKm: number): boolean {
  return isMaskWithin(isSea, origin, radiusKm);
}

/**
 * Returns 0 for a lagoon, river or harbour and up to 1 for an open coast, from the share of
 * bearings that meet no land. Land nearer than `shoreKm` is the point's own shore and is ignored.
 */
export function measureExposure(origin: Coordinates, shoreKm: number): number {
  const blockedCount = countBearingsWith(isLand, origin, [shoreKm, OPEN_SEA_DISTANCE_KM]);
  return Math.min((1 - blockedCount / BEARING_COUNT) / FULLY_EXPOSED_SHARE, 1);
}
