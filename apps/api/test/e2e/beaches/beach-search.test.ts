import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Beach } from '../../../src/modules/beaches/beaches.schemas.js';
import { loadStarterBeaches } from '../../../src/modules/beaches/starter-beaches.js';
import { createBeachFeature, importFeatures } from '../../support/beach-features.js';
import { useTestServer } from '../../support/test-server.js';

const LISBON = { lat: 38.72, lon: -9.14 };
const BUENOS_AIRES = { lat: -34.6, lon: -58.4 };
const TOKYO = { lat: 35.7, lon: 139.7 };

const server = useTestServer();

beforeAll(async () => {
  await loadStarterBeaches(server.database);
  await importFeatures(server.database, [
    createBeachFeature('Praia de São Pedro', { lat: -23.9, lon: -46.1 }),
    createBeachFeature('Carcavelos Nascente', { lat: 38.677, lon: -9.33 }),
    createBeachFeature('Ψιλή Άμμος', { lat: 37.7, lon: 27, tags: { 'name:de': 'Feinsand' } }),
  ]);
});

async function searchBeaches(q: string, position = {}): Promise<Beach[]> {
  const response = await server.request.get('/beaches').query({ q, ...position });
  expect(response.status).toBe(200);
  return response.body as Beach[];
}

async function searchNames(q: string, position = {}): Promise<string[]> {
  return (await searchBeaches(q, position)).map(({ name }) => name);
}

it('describes a beach', async () => {
  expect(await searchBeaches('mjelle')).toEqual([
    {
      id: 'starter/bodo-mjelle',
      name: 'Mjelle',
      locality: 'Bodø',
      countryCode: 'NO',
      lat: 67.416,
      lon: 14.628,
      timezone: 'Europe/Oslo',
    },
  ]);
});

describe('matching', () => {
  it.each([
    ['CARCAVELOS ', 'Praia de Carcavelos'],
    ['carcavelso', 'Praia de Carcavelos'],
    ['carca velos', 'Praia de Carcavelos'],
    ['carcav', 'Praia de Carcavelos'],
    ['sao pedro', 'Praia de São Pedro do Estoril'],
    ['santamonica', 'Santa Monica State Beach'],
    ['estoril sao pdero', 'Praia de São Pedro do Estoril'],
    ['bodo', 'Mjelle'],
    ['tarifa', 'Playa de Los Lances'],
    ['guincho beach', 'Praia do Guincho'],
    ['guincho beahc', 'Praia do Guincho'],
    ['guincho bea', 'Praia do Guincho'],
    ['Guincho, Portugal', 'Praia do Guincho'],
    ['bnodi', 'Bondi Beach'],
    ['copakabanna', 'Praia de Copacabana'],
    ['warnemuende', 'Strand Warnemünde'],
    ['st peter ording', 'Strand Sankt Peter-Ording'],
    ['vai', 'Vai'],
    ['psili ammos', 'Ψιλή Άμμος'],
    ['feinsand', 'Ψιλή Άμμος'],
  ])('%j finds %s first', async (q, expectedName) => {
    expect((await searchNames(q))[0]).toBe(expectedName);
  });

  it('finds nothing for an unknown name', async () => {
    expect(await searchNames('xqzzy')).toEqual([]);
  });

  it.each(['%', '_', '.*', '\\', "':*|!"])('does not treat %j as a pattern', async (q) => {
    expect(await searchNames(q)).toEqual([]);
  });

  it('reads tsquery operators as separators', async () => {
    expect(await searchNames('!bondi & (')).toEqual(['Bondi Beach']);
  });

  it('accepts any text of the allowed length', async () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 12 });
    const property = fc.asyncProperty(text, async (q) => {
      expect((await searchNames(q)).length).toBeLessThanOrEqual(20);
    });
    await fc.assert(property, { seed: 1, numRuns: 50, examples: [['ﷺ'.repeat(100)], ['1e5 0x']] });
  });
});

describe('ranking', () => {
  it('puts a whole word before a nearer prefix', async () => {
    const names = await searchNames('mira', { lat: 41.07, lon: -8.66 });
    expect(names.slice(0, 2)).toEqual(['Praia de Mira', 'Praia de Miramar']);
  });

  it.each([
    [LISBON, 'PT'],
    [BUENOS_AIRES, 'AR'],
  ])('puts the nearer of two equal matches first from %j', async (position, countryCode) => {
    expect((await searchBeaches('grande', position))[0]).toMatchObject({ countryCode });
  });

  it('puts an exact name before a slightly nearer partial one', async () => {
    expect((await searchNames('carcavelos', LISBON))[0]).toBe('Praia de Carcavelos');
  });

  it('puts a local partial name before an exact one on another continent', async () => {
    expect((await searchNames('sao pedro', LISBON))[0]).toBe('Praia de São Pedro do Estoril');
  });

  it('answers a generic word with the nearest matches', async () => {
    expect((await searchNames('praia', LISBON))[0]).toBe('Praia da Costa da Caparica');
  });

  it('answers a misspelt generic word like the correct one', async () => {
    expect(await searchNames('priaa', LISBON)).toEqual(await searchNames('praia', LISBON));
  });

  it('answers a generic word with well-known matches when none is nearby', async () => {
    const names = await searchNames('praia', TOKYO);
    expect(names.filter((name) => name.includes('Praia'))).toHaveLength(20);
  });
});

describe('an empty query', () => {
  it('offers the nearest beaches', async () => {
    const names = await searchNames(' ', { lat: 67.28, lon: 14.4 });
    expect(names.slice(0, 3)).toEqual(['Ausvika', 'Mjelle', 'Hauklandstranda']);
  });

  it('offers the nearest beaches across the antimeridian', async () => {
    await importFeatures(server.database, [
      createBeachFeature('Matei', { lat: -16.69, lon: -179.88 }),
      ...Array.from({ length: 200 }, (_, index) =>
        createBeachFeature(`Cove ${index}`, { lat: -18, lon: 177 + index / 100 }),
      ),
    ]);
    expect((await searchNames('', { lat: -16.8, lon: 179.99 }))[0]).toBe('Matei');
  });

  it('offers well-known beaches without a position', async () => {
    const names = await searchNames('');
    expect(names.slice(0, 2)).toEqual(['Praia de Carcavelos', 'Praia de Copacabana']);
  });
});

describe.each(['/beaches', '/towns'])('GET %s validation', (path) => {
  it.each([
    ['q', `q=${'a'.repeat(101)}`],
    ['q', 'q=a%00b'],
    ['q', 'q=a&q=b'],
    ['lat', 'lat=91&lon=0'],
    ['lat', 'lat=north&lon=0'],
    ['lat', 'lon=0'],
    ['lon', 'lat=0&lon=-181'],
    ['lon', 'lat=0'],
  ])('names the field %s in %s', async (field, queryString) => {
    const response = await server.request.get(`${path}?${queryString}`).expect(400);
    expect(response.body.error.details).toMatchObject([{ field }]);
  });
});
