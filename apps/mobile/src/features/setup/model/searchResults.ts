import { distance } from '@turf/distance';

import { removeDuplicates } from '../../../domain/common/statistics';
import type { Attribution } from '../../../domain/forecast/types';
import type { Position } from '../../../domain/map/mercator';
import type { components } from '../../../services/api/schema.generated';

export type Beach = components['schemas']['Beach'];
export type Town = components['schemas']['Town'];

export interface SearchResults {
  /** What the beaches are: matches of a query, or the suggestions for an empty one. */
  kind: 'beaches' | 'nearby' | 'wellKnown';
  beaches: Beach[];
  towns: Town[];
}

export const MAX_QUERY_LENGTH = 100;

export const SEARCH_ATTRIBUTIONS: Attribution[] = [
  { text: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
  { text: 'GeoNames', url: 'https://www.geonames.org' },
];

export function measureDistanceKm(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function roundPosition({ lat, lon }: Position, fractionDigits: number): Position {
  return { lat: Number(lat.toFixed(fractionDigits)), lon: Number(lon.toFixed(fractionDigits)) };
}

/** "Carcavelos · Portugal", without missing or repeated parts. */
export function joinPlaceLabels(...labels: (string | null | undefined)[]): string {
  return removeDuplicates(labels.filter(Boolean)).join(' · ');
}
