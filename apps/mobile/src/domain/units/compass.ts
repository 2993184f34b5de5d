export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const SECTOR_DEG = 360 / COMPASS_POINTS.length;
const RADIANS_PER_DEGREE = Math.PI / 180;

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The compass point whose 45° sector contains the bearing. */
export function getCompassPoint(degrees: number): CompassPoint {
  // Bearings from 337.5° round to index 8, which is north again.
  return COMPASS_POINTS[Math.round(normalizeDegrees(degrees) / SECTOR_DEG)] ?? 'N';
}

export function getCompassDegrees(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * SECTOR_DEG;
}

/** The circular mean, so that 350° and 10° give north. */
export function getMeanBearing(bearingsDeg: readonly number[]): number {
  let east = 0;
  let north = 0;
  for (const degrees of bearingsDeg) {
    east += Math.sin(degrees * RADIANS_PER_DEGREE);
    north += Math.cos(degrees * RADIANS_PER_DEGREE);
  }
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}
