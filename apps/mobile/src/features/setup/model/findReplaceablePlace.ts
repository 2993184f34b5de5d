import type { Place } from '../../../domain/records/place';

/** A guest's only place, which a new one may replace. */
export function findReplaceablePlace(places: readonly Place[], isSignedIn: boolean) {
  return !isSignedIn && places.length === 1 ? places[0] : undefined;
}
