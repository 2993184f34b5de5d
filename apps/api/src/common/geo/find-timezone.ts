import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import type { Coordinates } from '../schemas/coordinates.schema.js';

// The default cache keeps every boundary tile that it has read, up to the whole world.
setCache({ store: new LRUCache<string, object>({ max: 2000 }) });

/** The IANA zone at a point. Open sea, outside territorial waters, gets an `Etc/GMT` zone. */
export function findTimezone({ lat, lon }: Coordinates): string {
  return find(lat, lon)[0] ?? 'Etc/GMT';
}
