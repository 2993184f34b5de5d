import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { isSeaWithin } from './coast/exposure.js';
import { predictMeanRangeM } from './prediction/station-curve.js';
import { findNearbyStations } from './stations/nearby-stations.js';
import { selectStation, type StationSelection } from './stations/select-station.js';

export const MIN_MEAN_RANGE_M = 0.15;
const MAX_SEA_DISTANCE_KM = 5;
/** The sea mask omits tidal rivers and some lagoons; a gauge this close shows that one is there. */
const MAX_RIVER_GAUGE_DISTANCE_KM = 2;

/** What the coastline and the gauges say about a place; `ungauged` leaves it to the provider. */
export type TideSite =
  | { kind: 'inland' }
  | { kind: 'ungauged' }
  | { kind: 'station' | 'negligible'; selection: StationSelection };

export function classifyTideSite(place: Coordinates): TideSite {
  const isCoastal = isSeaWithin(place, MAX_SEA_DISTANCE_KM);
  const nearby = findNearbyStations(place).filter(
    ({ distanceKm }) => isCoastal || distanceKm <= MAX_RIVER_GAUGE_DISTANCE_KM,
  );
  const selection = selectStation(place, nearby);
  if (!selection) return { kind: isCoastal ? 'ungauged' : 'inland' };
  if (predictMeanRangeM(selection.station) >= MIN_MEAN_RANGE_M) {
    return { kind: 'station', selection };
  }
  return isCoastal ? { kind: 'negligible', selection } : { kind: 'inland' };
}
