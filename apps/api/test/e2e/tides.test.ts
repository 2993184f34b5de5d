import { describe, expect, it } from 'vitest';
import type { Forecast } from '../../src/modules/forecast/forecast.schemas.js';
import { tidesSchema } from '../../src/modules/tides/tables/tide-tables.schemas.js';
import { replyWithJson, replyWithValues } from '../support/open-meteo-stub.js';
import { CARCAVELOS, MADRID, useOpenMeteoStub } from '../support/provider-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const stub = await useOpenMeteoStub();
const server = useTestServer(() => ({ variables: stub.variables }));

const JULY_FIRST = { startDate: '2027-07-01', endDate: '2027-07-01' };
const replyWithTide = replyWithValues((_variable, hourIndex) => 1 + Math.cos(hourIndex / 2));

async function getTides(query: object) {
  const response = await server.request.get('/tides').query(query).expect(200);
  return tidesSchema.parse(response.body);
}

describe('GET /tides', () => {
  it('covers 60 local dates', async () => {
    const { timezone, tidePoints } = await getTides({
      lat: -33.891,
      lon: 151.277,
      startDate: '2027-07-01',
      endDate: '2027-08-29',
    });

    expect(timezone).toBe('Australia/Sydney');
    expect(Date.parse(tidePoints[0]!.time)).toBeLessThan(Date.parse('2027-07-01T00:00+10:00'));
    expect(Date.parse(tidePoints.at(-1)!.time)).toBeGreaterThan(
      Date.parse('2027-08-30T00:00+10:00'),
    );
  });

  it.each([
    ['a coast with a station', CARCAVELOS],
    ['an inland place', MADRID],
  ])('makes no provider request for %s', async (_name, place) => {
    await getTides({ ...place, ...JULY_FIRST });

    expect(stub.requests).toEqual([]);
  });

  it.each([
    ['station', { lat: 38.38, lon: -75.064 }],
    ['model', { lat: 15.55, lon: 73.75 }],
    ['negligible', { lat: 54.447, lon: 18.57 }],
    ['inland', { lat: 50.85, lon: 4.35 }],
  ])('agrees with GET /forecast on a source of kind %s', async (kind, place) => {
    stub.handlers.marine = replyWithTide;

    const { tideSource } = await getTides({ ...place, ...JULY_FIRST });
    const forecast = (await server.request.get('/forecast').query(place)).body as Forecast;

    expect(tideSource.kind).toBe(kind);
    expect(tideSource).toEqual(forecast.tideSource);
  });

  it('credits the provider for a modelled tide', async () => {
    stub.handlers.marine = replyWithTide;

    const { attributions } = await getTides({ lat: 15.3, lon: 73.9, ...JULY_FIRST });

    expect(attributions[0]?.text).toContain('Open-Meteo');
  });

  it('is unavailable on a coast without a station when the provider fails', async () => {
    stub.handlers.marine = replyWithJson({ error: true, reason: 'Overloaded' }, 503);

    const { tideSource } = await getTides({ lat: 15.01, lon: 74.02, ...JULY_FIRST });

    expect(tideSource.kind).toBe('unavailable');
  });

  it.each([
    ['lat', { lat: 91 }],
    ['lon', { lon: 'west' }],
    ['startDate', { startDate: '2027-02-30' }],
    ['startDate', { startDate: '2027-07-01\0' }],
    ['endDate', { endDate: undefined }],
    ['endDate', { endDate: '2027-06-30' }],
    ['endDate', { endDate: '2027-08-30' }],
    ['startDate', { startDate: '9999-12-31', endDate: '9999-12-31' }],
  ])('names %s in the 400 for %j', async (field, override) => {
    const response = await server.request
      .get('/tides')
      .query({ ...CARCAVELOS, ...JULY_FIRST, ...override })
      .expect(400);

    expect(response.body).toMatchObject({
      error: { details: expect.arrayContaining([expect.objectContaining({ field })]) as unknown },
    });
  });
});
