import { beforeAll, describe, expect, it } from 'vitest';
import { loadStarterBeaches } from '../../../src/modules/beaches/starter-beaches.js';
import type { PointDescription, Town } from '../../../src/modules/towns/towns.schemas.js';
import { loadSampleTowns } from '../../support/sample-towns.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer();

beforeAll(async () => {
  await loadStarterBeaches(server.database);
  await loadSampleTowns(server.database);
});

describe('GET /towns', () => {
  async function searchTowns(q: string, position = {}): Promise<Town[]> {
    const request = server.request.get('/towns').query({ q, ...position });
    return (await request.expect(200)).body as Town[];
  }

  it('describes a town', async () => {
    expect(await searchTowns('bodo')).toEqual([
      { id: '3', name: 'Bodø', region: 'Nordland', countryCode: 'NO', lat: 67.28, lon: 14.38 },
    ]);
  });

  it.each([
    ['tavria', 'Tavira'],
    ['st malo', 'Saint-Malo'],
    ['Lissabon', 'Lisbon'],
    ['praia', 'Praia'],
    ['Sines, Portugal', 'Sines'],
  ])('%j finds %s', async (q, name) => {
    expect(await searchTowns(q)).toMatchObject([{ name }]);
  });

  it('puts the more populous town first without a position', async () => {
    expect(await searchTowns('lagos')).toMatchObject([
      { countryCode: 'NG' },
      { countryCode: 'PT' },
    ]);
  });

  it('puts the nearer town first with a position', async () => {
    const towns = await searchTowns('lagos', { lat: 38.7, lon: -9.1 });
    expect(towns).toMatchObject([{ countryCode: 'PT' }, { countryCode: 'NG' }]);
  });

  it('offers nothing for an empty query', async () => {
    expect(await searchTowns('')).toEqual([]);
  });
});

describe('GET /points', () => {
  async function describePoint(lat: number, lon: number): Promise<PointDescription> {
    const request = server.request.get('/points').query({ lat, lon });
    return (await request.expect(200)).body as PointDescription;
  }

  it('names a point on a beach after that beach', async () => {
    expect(await describePoint(38.68, -9.337)).toEqual({
      name: 'Praia de Carcavelos',
      locality: 'Carcavelos',
      countryCode: 'PT',
      timezone: 'Europe/Lisbon',
    });
  });

  it('names any other point after the nearest town', async () => {
    expect(await describePoint(38, -8.84)).toMatchObject({ name: 'Sines', locality: 'Sines' });
  });

  it('ignores a nearer town across a border', async () => {
    expect(await describePoint(37.19, -7.43)).toMatchObject({ name: 'Tavira', countryCode: 'PT' });
  });

  it('gives only the country and zone far from any town', async () => {
    const expected = { name: null, locality: null, countryCode: 'IS' };
    expect(await describePoint(64.9, -18)).toMatchObject(expected);
  });

  it('gives only the zone on the open sea', async () => {
    const expected = { name: null, locality: null, countryCode: null, timezone: 'Etc/GMT+3' };
    expect(await describePoint(30, -40)).toEqual(expected);
  });

  it('names the invalid field', async () => {
    const response = await server.request.get('/points?lat=95&lon=0').expect(400);
    expect(response.body.error.details).toMatchObject([{ field: 'lat' }]);
  });
});
