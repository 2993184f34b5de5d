import { find } from 'geo-tz/all';
import type { Coordinates } from '../schemas/coordinates.schema.js';

/** The IANA zone at a point. Open sea, outside territorial waters, gets an `Etc/GMT` zone. */
export function findTimezone({ lat, lon }: Coordinates): string {
  return find(lat, lon)[0] ?? 'Etc/GMT';
}
