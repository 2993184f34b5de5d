import { beforeAll, describe, expect, it } from 'vitest';
import { importBeaches } from '../../src/modules/beaches/import/import-beaches.js';
import { readBeachFile } from '../../src/modules/beaches/import/import-command.js';
import { loadBundledData } from '../../src/modules/beaches/load-bundled-data.js';
import { beaches } from '../../src/modules/beaches/beaches.table.js';
import { resolveDataPath } from '../support/data-directory.js';
import { useTestServer } from '../support/test-server.js';

const IMPORT_TIMEOUT_MS = 300_000;

it('reads the 20 named polygons of an unmodified overpass turbo export', async () => {
  const filePath = resolveDataPath('beaches', 'overpass-export-brittany.geojson');
  const features = await readBeachFile(filePath);
  expect(features.filter(({ beach }) => beach)).toHaveLength(20);
});

describe('with the world file imported', () => {
  const server = useTestServer();

  beforeAll(async () => {
    await loadBundledData(server.database);
    const features = await readBeachFile(resolveDataPath('beaches', 'osm-world.geojson'));
    await importBeaches(server.database, features);
  }, IMPORT_TIMEOUT_MS);

  it('labels at least 95% of beaches with a locality', async () => {
    const rows = await server.database.select().from(beaches);
    expect(rows.filter(({ locality }) => locality).length / rows.length).toBeGreaterThan(0.95);
  });

  it.each([
    ['sao pedro', 'Estoril'],
    ['bodo', 'Bodø'],
    ['CARCAVELOS ', 'Carcavelos'],
    ['carcavelso', 'Carcavelos'],
  ])('%j finds a beach in %s first', async (q, locality) => {
    const response = await server.request.get('/beaches').query({ q }).expect(200);
    expect(response.body[0]).toMatchObject({ locality });
  });

  it('lists Carcavelos once', async () => {
    const response = await server.request.get('/beaches?q=carcavelos').expect(200);
    expect(JSON.stringify(response.body).match(/"name":"[^"]*Carcavelos/g)).toHaveLength(1);
  });
});
