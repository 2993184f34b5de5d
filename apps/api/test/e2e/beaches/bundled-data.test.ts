import { asc, eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { datasetVersions } from '../../../src/common/search/search.table.js';
import { beaches } from '../../../src/modules/beaches/beaches.table.js';
import { loadBundledData } from '../../../src/modules/beaches/load-bundled-data.js';
import { loadStarterBeaches } from '../../../src/modules/beaches/starter-beaches.js';
import { ALTERNATE_TOWN_NAMES } from '../../../src/modules/towns/alternate-town-names.js';
import { towns } from '../../../src/modules/towns/towns.table.js';
import { createBeachFeature, importFeatures } from '../../support/beach-features.js';
import { useTestDatabase } from '../../support/test-database.js';

describe('after two concurrent loads', () => {
  const { database } = useTestDatabase();
  beforeAll(() => Promise.all([loadBundledData(database), loadBundledData(database)]));

  it('holds the starter beaches', async () => {
    expect(await database.$count(beaches)).toBeGreaterThanOrEqual(500);
  });

  it('holds the GeoNames towns', async () => {
    expect(await database.$count(towns)).toBeGreaterThan(150_000);
  });

  it('ranks towns of one name by population', async () => {
    const rows = await database
      .select()
      .from(towns)
      .where(eq(towns.name, 'Paris'))
      .orderBy(asc(towns.rank));
    expect(rows[0]).toMatchObject({ countryCode: 'FR', region: 'Île-de-France' });
  });

  it('holds each town that has alternate names', async () => {
    const key = sql<string>`${towns.countryCode} || '/' || ${towns.name}`;
    const storedKeys = new Set((await database.select({ key }).from(towns)).map((row) => row.key));
    expect(Object.keys(ALTERNATE_TOWN_NAMES).filter((name) => !storedKeys.has(name))).toEqual([]);
  });

  it('writes nothing on a further load', async () => {
    const readWriterIds = async () => {
      const query = sql`select xmin::text from ${beaches} union select xmin::text from ${towns}`;
      return (await database.execute(sql`${query} order by 1`)).rows;
    };
    const writerIdsBefore = await readWriterIds();
    await loadBundledData(database);
    expect(await readWriterIds()).toEqual(writerIdsBefore);
  });
});

describe('a new version of the catalog', () => {
  const { database } = useTestDatabase();
  const findBeach = async (name: string) =>
    (await database.select().from(beaches).where(eq(beaches.name, name)))[0];

  beforeAll(async () => {
    await loadStarterBeaches(database);
    await importFeatures(database, [
      createBeachFeature('Areia'),
      createBeachFeature('Mjelle', {
        lat: 67.416,
        lon: 14.63,
        tags: { alt_name: 'Mjellestranda' },
      }),
    ]);
    const retiredBeach = { id: 'starter/retired', name: 'Retired' };
    await database.update(beaches).set(retiredBeach).where(eq(beaches.name, 'Huk'));
    await database.update(datasetVersions).set({ checksum: 'previous' });
    await loadStarterBeaches(database);
  });

  it('removes starter beaches that it no longer lists', async () => {
    expect(await findBeach('Retired')).toBeUndefined();
  });

  it('keeps imported beaches', async () => {
    expect(await findBeach('Areia')).toBeDefined();
  });

  it('keeps the names that an import added to a starter beach', async () => {
    expect((await findBeach('Mjelle'))?.alternateNames).toEqual(['Mjellestranda']);
  });
});
