import { beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { beaches } from '../../../src/modules/beaches/beaches.table.js';
import { importBeaches } from '../../../src/modules/beaches/import/import-beaches.js';
import { runImportCommand } from '../../../src/modules/beaches/import/import-command.js';
import { parseFeature } from '../../../src/modules/beaches/import/parse-feature.js';
import {
  createBeachFeature,
  formatCollection,
  importFeatures,
  writeTemporaryFile,
} from '../../support/beach-features.js';
import { loadSampleTowns } from '../../support/sample-towns.js';
import { useTestDatabase } from '../../support/test-database.js';

// The sample towns replace the full set, which bundled-data.test.ts loads.
vi.mock('../../../src/modules/beaches/load-bundled-data.js');

const { database, databaseUrl } = useTestDatabase();

beforeAll(() => loadSampleTowns(database));
beforeEach(async () => {
  await database.delete(beaches);
});

const readBeaches = () => database.select().from(beaches).orderBy(beaches.id);

it('labels a beach with its locality, country and zone', async () => {
  await importFeatures(database, [createBeachFeature('Areia')]);
  expect(await readBeaches()).toMatchObject([
    { name: 'Areia', locality: 'Sines', countryCode: 'PT', timezone: 'Europe/Lisbon' },
  ]);
});

describe('duplicates', () => {
  const original = createBeachFeature('Praia da Areia', { id: 'way/1' });
  const duplicate = createBeachFeature('Areia Beach', { id: 'way/2', lat: 37.955 });
  const mergedBeach = { id: 'way/1', name: 'Praia da Areia', alternateNames: ['Areia Beach'] };

  it('merges nearby beaches with equivalent names', async () => {
    await importFeatures(database, [original, duplicate]);
    expect(await readBeaches()).toMatchObject([mergedBeach]);
  });

  it('merges into a beach from an earlier file', async () => {
    await importFeatures(database, [original]);
    await importFeatures(database, [duplicate]);
    expect(await readBeaches()).toMatchObject([mergedBeach]);
  });

  it('merges features that repeat an id', async () => {
    await importFeatures(database, [original, createBeachFeature('Duna', { id: 'way/1' })]);
    expect(await readBeaches()).toMatchObject([{ id: 'way/1', alternateNames: ['Duna'] }]);
  });

  it('keeps distant beaches of the same name apart', async () => {
    await importFeatures(database, [original, createBeachFeature('Praia da Areia', { lat: 38 })]);
    expect(await readBeaches()).toHaveLength(2);
  });
});

describe('a repeated import', () => {
  const features = [
    createBeachFeature('Praia da Areia', { id: 'way/1' }),
    createBeachFeature('Areia Beach'),
    createBeachFeature('Duna'),
  ];
  beforeEach(async () => {
    await importFeatures(database, features);
  });

  it('leaves the same rows', async () => {
    const rowsBefore = await readBeaches();
    await importFeatures(database, features);
    expect(await readBeaches()).toEqual(rowsBefore);
  });

  it('renames a beach', async () => {
    await importFeatures(database, [createBeachFeature('Areal', { id: 'way/1' })]);
    expect(await readBeaches()).toMatchObject([{ name: 'Duna' }, { name: 'Areal' }]);
  });

  it('removes a beach that became private', async () => {
    const tags = { access: 'private' };
    await importFeatures(database, [createBeachFeature('Areia', { id: 'way/1', tags })]);
    expect(await readBeaches()).toMatchObject([{ name: 'Duna' }]);
  });

  it('changes nothing when it fails after writing', async () => {
    const rowsBefore = await readBeaches();
    const renamedBeach = parseFeature(createBeachFeature('Areal', { id: 'way/1' }));
    const failingImport = importBeaches(database, [renamedBeach], () => {
      throw new Error('Interrupted');
    });
    await expect(failingImport).rejects.toThrow('Interrupted');
    expect(await readBeaches()).toEqual(rowsBefore);
  });
});

describe('the command', () => {
  async function runCommand(content: string) {
    const stdout = vi.spyOn(console, 'log').mockReturnValue();
    const stderr = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => void vi.restoreAllMocks());
    const exitCode = await runImportCommand([await writeTemporaryFile(content)], databaseUrl);
    return { exitCode, stdout: stdout.mock.calls.join('\n'), stderr: stderr.mock.calls.join('\n') };
  }

  const collection = formatCollection(
    ['Areia', 'Areia', 'Areia Resort', undefined].map((name) => createBeachFeature(name)),
  );

  it('reports what it added, merged and skipped', async () => {
    expect((await runCommand(collection)).stdout.split('\n')).toEqual([
      'Added 1, refreshed 0, removed 0',
      'Merged 1: duplicates of another beach',
      'Skipped 1: no name, or only a generic one such as "Beach" (first: features[3])',
      'Skipped 1: private, or part of a hotel or resort (first: features[2])',
    ]);
  });

  it('shows progress', async () => {
    expect((await runCommand(collection)).stderr).toContain('Wrote 1 of 1 beaches');
  });

  it('fails with the cause for a file of the wrong kind', async () => {
    expect(await runCommand('<osm/>')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Nothing was imported\. The file is XML/),
    });
  });
});
