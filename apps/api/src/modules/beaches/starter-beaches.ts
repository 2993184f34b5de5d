import { readFile } from 'node:fs/promises';
import { like } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../common/database/database.js';
import { findTimezone } from '../../common/geo/find-timezone.js';
import { latitudeSchema, longitudeSchema } from '../../common/schemas/coordinates.schema.js';
import { loadDataset } from '../../common/search/search-index.js';
import { splitIntoWords } from '../../common/search/search-text.js';
import { beaches } from './beaches.table.js';
import { replaceBeaches } from './replace-beaches.js';

export const CATALOG_URL = new URL('../../../data/starter-beaches.json', import.meta.url);
const ID_PREFIX = 'starter/';

/** Rows of name, locality, country code, latitude and longitude, the best known first. */
const catalogSchema = z.array(
  z.tuple([z.string(), z.string(), z.string().length(2), latitudeSchema, longitudeSchema]),
);

export function parseCatalog(content: Buffer) {
  const rows = catalogSchema.parse(JSON.parse(content.toString()));
  return rows.map(([name, locality, countryCode, lat, lon], rank) => {
    const id = ID_PREFIX + splitIntoWords(`${locality} ${name}`).join('-');
    return { id, name, locality, countryCode, lat, lon, rank };
  });
}

/** Brings the starter beaches in the database up to date with the catalog file. */
export async function loadStarterBeaches(database: Database): Promise<void> {
  const content = await readFile(CATALOG_URL);
  await loadDataset(database, {
    name: 'starter-beaches',
    table: beaches,
    content,
    write: async (transaction) => {
      const previousRows = await transaction
        .delete(beaches)
        .where(like(beaches.id, `${ID_PREFIX}%`))
        .returning();
      // Imports add alternate names to starter beaches, which a new catalog must not discard.
      const alternateNamesById = new Map(previousRows.map((row) => [row.id, row.alternateNames]));
      const records = parseCatalog(content).map((entry) => ({
        ...entry,
        timezone: findTimezone(entry),
        alternateNames: alternateNamesById.get(entry.id) ?? [],
      }));
      await replaceBeaches(transaction, records);
    },
  });
}
