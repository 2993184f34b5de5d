import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { isSeaWithin } from './coast/exposure.js';
import { predictMeanRangeM } from './prediction/station-curve.js';
import { findNearbyStations } from './stations/nearby-stations.js';
import {
  AT_GAUGE_DISTANCE_KM,
  selectStation,
  type StationSelection,
} from './stations/select-station.js';

export const MIN_MEAN_RANGE_M = 0.15;
const COAST_SEA_DISTANCE_KM = 5;
const ESTUARY_SEA_DISTANCE_KM = 30;
const ESTUARY_GAUGE_DISTANCE_KM = 2;

/** What the coastline and the gauges say about a place; `ungauged` leaves it to the provider. */
export type TideSite =
  | { kind: 'inland' }
  | { kind: 'ungauged' }
  | { kind: 'station' | 'negligible'; selection: StationSelection };

/** The sea mask omits tidal rivers and some lagoons; a tidal gauge close by shows that one is there. */
function classifyNonCoastalSite(place: Coordinates): TideSite {
  const maxDistanceKm = isSeaWithin(place, ESTUARY_SEA_DISTANCE_KM)
    ? ESTUARY_GAUGE_DISTANCE_KM
    : AT_GAUGE_DISTANCE_KM;
  const nearby = findNearbyStations(place).filter(({ distanceKm }) => distanceKm <= maxDistanceKm);
  const selection = selectStation(place, nearby);
  return selection && hasTide(selection) ? { kind: 'station', selection } : { kind: 'inland' };
}

function hasTide({ station }: StationSelection): boolean {
  return predictMeanRangeM(station) >= MIN_MEAN_RANGE_M;
}

export function classifyTideSite(place: Coordinates): TideSite {
  if (!isSeaWithin(place, COAST_SEA_DISTANCE_KM)) return classifyNonCoastalSite(place);
  const selection = selectStation(place, findNearbyStations(place));
  if (!selection) return { kind: 'ungauged' };
  return { kind: hasTide(selection) ? 'station' : 'negligible', selection };
}
