import type { Database } from '../../src/common/database/database.js';
import { replaceTowns } from '../../src/modules/towns/load-towns.js';

/** The most populous first. */
const SAMPLE_TOWNS: [string, string, string, number, number][] = [
  ['Lagos', 'Lagos', 'NG', 6.45, 3.39],
  ['Lisbon', 'Lisbon', 'PT', 38.72, -9.13],
  ['Praia', 'Praia', 'CV', 14.93, -23.51],
  ['Bodø', 'Nordland', 'NO', 67.28, 14.38],
  ['Saint-Malo', 'Brittany', 'FR', 48.65, -2.01],
  ['Lagos', 'Faro', 'PT', 37.1, -8.67],
  ['Ayamonte', 'Andalusia', 'ES', 37.21, -7.4],
  ['Tavira', 'Faro', 'PT', 37.13, -7.65],
  ['Sines', 'Setúbal', 'PT', 37.96, -8.87],
];

/** Loads a few towns, for tests that do not need the seconds that all of GeoNames takes. */
export function loadSampleTowns(database: Database): Promise<void> {
  const towns = SAMPLE_TOWNS.map(([name, region, countryCode, lat, lon], index) => {
    return { id: String(index), name, region, countryCode, lat, lon };
  });
  return database.transaction((transaction) => replaceTowns(transaction, towns));
}
