import { measureDistanceKm } from '../../../common/geo/measure-distance.js';
import { createNameKey } from '../../../common/search/search-text.js';
import type { BeachCandidate } from './parse-feature.js';

/** Long beaches are mapped as several polygons that share one name. */
const MAX_DUPLICATE_DISTANCE_KM = 2;

export interface MergeResult<Stored> {
  uniqueBeaches: BeachCandidate[];
  /** The stored beaches that gained alternate names from a duplicate. */
  changedStoredBeaches: Stored[];
}

/**
 * Keeps the first of the candidates that have the same id, or an equivalent name and nearly the
 * same position; a stored beach comes before any candidate. A duplicate's names become alternate
 * names of the beach that is kept.
 */
export function mergeDuplicates<Stored extends BeachCandidate>(
  candidates: BeachCandidate[],
  storedBeaches: Stored[],
): MergeResult<Stored> {
  const beachesByNameKey = new Map<string, BeachCandidate[]>();
  const uniqueBeachesById = new Map<string, BeachCandidate>();
  const addedNamesById = new Map<string, string[]>();

  const indexBeach = (beach: BeachCandidate) => {
    const nameKey = createNameKey(beach.name);
    beachesByNameKey.set(nameKey, [...(beachesByNameKey.get(nameKey) ?? []), beach]);
  };
  storedBeaches.forEach(indexBeach);

  for (const candidate of candidates) {
    const names = [candidate.name, ...candidate.alternateNames];
    const original =
      uniqueBeachesById.get(candidate.id) ??
      names
        .flatMap((name) => beachesByNameKey.get(createNameKey(name)) ?? [])
        .find((beach) => measureDistanceKm(beach, candidate) <= MAX_DUPLICATE_DISTANCE_KM);
    if (original) {
      addedNamesById.set(original.id, [...(addedNamesById.get(original.id) ?? []), ...names]);
    } else {
      uniqueBeachesById.set(candidate.id, candidate);
      indexBeach(candidate);
    }
  }

  const addNames = <Beach extends BeachCandidate>(beach: Beach): Beach => {
    const names = new Set([...beach.alternateNames, ...(addedNamesById.get(beach.id) ?? [])]);
    names.delete(beach.name);
    return { ...beach, alternateNames: [...names] };
  };
  return {
    uniqueBeaches: [...uniqueBeachesById.values()].map(addNames),
    changedStoredBeaches: storedBeaches.filter(({ id }) => addedNamesById.has(id)).map(addNames),
  };
}
