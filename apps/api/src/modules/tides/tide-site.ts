import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { isMaskWithin, isSeaWithin } from './coast/exposure.js';
import { isEstuary, isLake } from './coast/masks.js';
import { hasTide } from './prediction/station-curve.js';
import { findNearbyStations } from './stations/nearby-stations.js';
import {
  AT_GAUGE_DISTANCE_KM,
  selectStation,
  type StationSelection,
} from './stations/select-station.js';

/** A place this close to a body of water is on its shore, given the masks' simplified outlines. */
const SHORE_DISTANCE_KM = 0.75;
/** Covers tidal flats, and the creeks and lagoons that no mask holds. */
const COAST_SEA_DISTANCE_KM = 5;
/** Further up a river, only a gauge shows that the tide reaches a place. */
const ESTUARY_SEA_DISTANCE_KM = 30;
const ESTUARY_GAUGE_DISTANCE_KM = 1;

/** What the coastline and the gauges say about a place; `ungauged` leaves it to the provider. */
export type TideSite =
  | { kind: 'inland' }
  | { kind: 'ungauged' }
  | { kind: 'station' | 'negligible'; selection: StationSelection };

function isOnTidalWater(place: Coordinates): boolean {
  if (isSeaWithin(place, SHORE_DISTANCE_KM)) return true;
  if (isMaskWithin(isLake, place, SHORE_DISTANCE_KM)) return false;
  const isOnEstuary = isMaskWithin(isEstuary, place, SHORE_DISTANCE_KM);
  return isSeaWithin(place, isOnEstuary ? ESTUARY_SEA_DISTANCE_KM : COAST_SEA_DISTANCE_KM);
}

/** The masks omit narrow tidal rivers; a tidal gauge close by shows that one is there. */
function classifyNonCoastalSite(place: Coordinates): TideSite {
  const maxDistanceKm = isSeaWithin(place, ESTUARY_SEA_DISTANCE_KM)
    ? ESTUARY_GAUGE_DISTANCE_KM
    : AT_GAUGE_DISTANCE_KM;
  const nearby = findNearbyStations(place).filter(({ distanceKm }) => distanceKm <= maxDistanceKm);
  const selection = selectStation(place, nearby);
  return selection && hasTide(selection.station)
    ? { kind: 'station', selection }
    : { kind: 'inland' };
}

export function classifyTideSite(place: Coordinates): TideSite {
  if (!isOnTidalWater(place)) return classifyNonCoastalSite(place);
  const selection = selectStation(place, findNearbyStations(place));
  if (!selection) return { kind: 'ungauged' };
  return { kind: hasTide(selection.station) ? 'station' : 'negligible', selection };
}
