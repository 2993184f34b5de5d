import type { Coordinates } from '../../common/schemas/coordinates.schema.js';

/** About 17 km. */
const LATITUDE_STEP_DEG = 0.15;
const MAX_LONGITUDE_STEP_FACTOR = 5;
const LINE_OFFSETS = [-2, -1, 0, 1, 2];

export interface LatticeWindow {
  latitudes: number[];
  longitudes: number[];
}

/** The five lattice lines nearest to `degrees` that lie within ±`limit`. */
function listLines(degrees: number, step: number, limit: number): number[] {
  const maxCenterIndex = Math.floor(limit / step) - Math.max(...LINE_OFFSETS);
  const centerIndex = Math.max(
    -maxCenterIndex,
    Math.min(maxCenterIndex, Math.round(degrees / step)),
  );
  return LINE_OFFSETS.map((offset) => Number(((centerIndex + offset) * step).toFixed(2)));
}

/** A 5 × 5 window of a fixed lattice, so that nearby places share one provider request. */
export function findLatticeWindow({ lat, lon }: Coordinates): LatticeWindow {
  const latitudes = listLines(lat, LATITUDE_STEP_DEG, 90);
  // Meridians converge towards the poles; a wider step keeps the cells roughly square.
  const stepFactor = Math.round(1 / Math.cos((Math.round(lat) * Math.PI) / 180));
  const longitudeStep = LATITUDE_STEP_DEG * Math.min(stepFactor, MAX_LONGITUDE_STEP_FACTOR);
  return { latitudes, longitudes: listLines(lon, longitudeStep, 180) };
}

export function listLatticePoints({ latitudes, longitudes }: LatticeWindow): Coordinates[] {
  return latitudes.flatMap((lat) => longitudes.map((lon) => ({ lat, lon })));
}
