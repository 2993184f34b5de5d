import { near, type Station } from '@neaps/tide-database';
import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';

const MAX_STATION_DISTANCE_KM = 150;
/** Enough to reach past the dozens of gauges in a lagoon to one on the open coast. */
const MAX_STATION_COUNT = 100;

export interface NearbyStation {
  station: Station;
  distanceKm: number;
}

export function isUsableStation(station: Station): boolean {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    station.harmonic_constituents.length > 0
  );
}

export function getStationCoordinates(station: Station): Coordinates {
  return { lat: station.latitude, lon: station.longitude };
}

/** Returns reference and subordinate stations, nearest first. */
export function findNearbyStations({ lat, lon }: Coordinates): NearbyStation[] {
  return near({
    lat,
    lon,
    maxDistance: MAX_STATION_DISTANCE_KM,
    maxResults: MAX_STATION_COUNT,
    filter: isUsableStation,
  }).map(([station, distanceKm]) => ({ station, distanceKm }));
}
