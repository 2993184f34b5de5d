import { describe, expect, it } from 'vitest';
import { forecastSchema } from '../../src/modules/forecast/forecast.schemas.js';
import { signIn } from '../support/accounts.js';
import {
  CARCAVELOS,
  MADRID,
  UNGAUGED_COAST,
  useFrozenClock,
} from '../support/provider-fixtures.js';
import { buildPlace } from '../support/record-builders.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
useFrozenClock('2027-07-01T09:20:00.000Z');

async function getForecast(query: object) {
  const response = await server.request.get('/forecast').query(query).expect(200);
  return forecastSchema.parse(response.body);
}

describe('by coordinates', () => {
  it('returns every hour of the covered range', async () => {
    const { hours } = await getForecast(CARCAVELOS);
    expect(hours[0]?.time).toBe('2027-06-30T08:00:00.000Z');
    expect(hours.at(-1)?.time).toBe('2027-07-09T11:00:00.000Z');
    expect(hours).toHaveLength(220);
  });

  it('returns station tides that reach past both ends of the hours', async () => {
    const { hours, tidePoints, tideSource } = await getForecast(CARCAVELOS);
    const tideTimes = tidePoints.map(({ time }) => Date.parse(time));
    expect(tideSource.kind).toBe('station');
    expect(Math.min(...tideTimes)).toBeLessThan(Date.parse(String(hours[0]?.time)));
    expect(Math.max(...tideTimes)).toBeGreaterThan(Date.parse(String(hours.at(-1)?.time)));
  });

  it("uses the provider's sea level on a coast without a gauge", async () => {
    const { tidePoints, tideSource } = await getForecast(UNGAUGED_COAST);
    expect(tideSource).toMatchObject({ kind: 'model', confidence: 'low' });
    expect(tidePoints.map(({ type }) => type)).toContain('high');
  });

  it('names the zone of the point', async () => {
    expect((await getForecast(CARCAVELOS)).timezone).toBe('Europe/Lisbon');
  });

  it('has no tide and no waves inland', async () => {
    const { hours, tidePoints, tideSource } = await getForecast(MADRID);
    expect(tideSource.kind).toBe('inland');
    expect(tidePoints).toEqual([]);
    expect(new Set(hours.map(({ waveM }) => waveM))).toEqual(new Set([null]));
  });

  it('accepts a decimal comma and surrounding spaces', async () => {
    expect(await getForecast({ lat: ' 38,679', lon: '-9,336 ' })).toEqual(
      await getForecast(CARCAVELOS),
    );
  });

  it.each([
    ['lat=91&lon=0', 'lat'],
    ['lat=0&lon=-181', 'lon'],
    ['lat=&lon=0', 'lat'],
    ['lat=NaN&lon=0', 'lat'],
    ['lat=1%00&lon=0', 'lat'],
    ['lat=1&lat=2&lon=0', 'lat'],
    ['lat=1', 'lon'],
    ['placeId=home', 'placeId'],
  ])('rejects ?%s and names %s', async (query, field) => {
    const response = await server.request.get(`/forecast?${query}`).expect(400);
    expect(response.body.error).toMatchObject({ code: 'VALIDATION_FAILED', details: [{ field }] });
  });
});

describe('by placeId', () => {
  async function savePlace() {
    const owner = await signIn(server);
    const place = buildPlace(CARCAVELOS);
    await owner.request.put('/places').send([place]).expect(200);
    return { owner, path: `/forecast?placeId=${place.id}` };
  }

  it("returns the forecast at the place's coordinates", async () => {
    const { owner, path } = await savePlace();
    const response = await owner.request.get(path).expect(200);
    expect(response.body).toEqual(await getForecast(CARCAVELOS));
  });

  it('needs a session', async () => {
    const { path } = await savePlace();
    await server.request.get(path).expect(401);
  });

  it("does not find another user's place", async () => {
    const { path } = await savePlace();
    const otherUser = await signIn(server);
    await otherUser.request.get(path).expect(404);
  });
});

describe('transfer', () => {
  const requestForecast = () => server.request.get('/forecast').query(CARCAVELOS);

  it('sends at most 10 KB with gzip', async () => {
    const { headers } = await requestForecast().expect('Content-Encoding', 'gzip');
    expect(Number(headers['content-length'])).toBeLessThanOrEqual(10_000);
  });

  it('sends plain JSON to a client that does not accept gzip', async () => {
    const response = await requestForecast().set('Accept-Encoding', 'identity');
    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.body.timezone).toBe('Europe/Lisbon');
  });

  it('answers a matching ETag with 304', async () => {
    const { headers } = await requestForecast();
    await requestForecast().set('If-None-Match', String(headers.etag)).expect(304);
  });
});
