import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/time/durations.js';
import { RETRY_DELAY_MS } from '../../src/modules/weather-provider/provider-cache.service.js';
import {
  replyWithJson,
  replyWithValues,
  STUB_VALUE,
  type StubHandler,
} from '../support/open-meteo-stub.js';
import {
  createUncachedPoint,
  UNGAUGED_COAST,
  useFrozenClock,
  useOpenMeteoStub,
} from '../support/provider-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const FAULTS: [string, StubHandler][] = [
  ['hangs', (response) => response.write('{"hourly":')],
  ['resets the connection', (response) => response.destroy()],
  ['returns 429', replyWithJson({ error: true, reason: 'Too many concurrent requests' }, 429)],
  ['returns 500', replyWithJson({ error: true }, 500)],
  ['sends invalid JSON', (response) => response.end('{"hourly":{"time":[1')],
  ['sends all nulls', replyWithValues(() => null)],
];

const stub = await useOpenMeteoStub();
const server = useTestServer(() => ({
  variables: { ...stub.variables, PROVIDER_TIMEOUT_MS: '1500' },
}));
const clock = useFrozenClock();

let point = createUncachedPoint();
beforeEach(() => {
  point = createUncachedPoint();
  // Ends any pause that the previous test started.
  clock.advance(DAY_MS);
});

const requestForecast = (query = point) => server.request.get('/forecast').query(query);

describe.each(FAULTS)('when the provider %s', (_name, handler) => {
  it('answers 503 without a cached forecast, then recovers', async () => {
    stub.handlers.weather = handler;
    const response = await requestForecast().expect(503).expect('Retry-After', '5');
    expect(response.body.error.code).toBe('PROVIDER_UNAVAILABLE');

    stub.reset();
    clock.advance(RETRY_DELAY_MS);
    await requestForecast().expect(200);
  });

  it('serves the cached forecast with its true age', async () => {
    const issuedAt = new Date().toISOString();
    await requestForecast().expect(200);
    clock.advance(7 * HOUR_MS);
    stub.handlers.weather = stub.handlers.marine = handler;

    const { body } = await requestForecast().expect(200);
    expect(body.refreshFailed).toBe(true);
    expect(body.hours[0]).toMatchObject({ issuedAt, tempC: STUB_VALUE, waveM: STUB_VALUE });
  });

  it('keeps the weather if only marine data is affected', async () => {
    stub.handlers.marine = handler;
    const { body } = await requestForecast().expect(200);
    expect(body.hours[0]).toMatchObject({ tempC: STUB_VALUE, waveM: null });
  });

  it('serves the cached wind grid', async () => {
    const requestGrid = () => server.request.get('/wind-grid').query(point).expect(200);
    const { body: cachedGrid } = await requestGrid();
    clock.advance(4 * HOUR_MS);
    stub.handlers.weather = handler;
    expect((await requestGrid()).body).toEqual({ ...cachedGrid, refreshFailed: true });
  });
});

it('reports the tide of a coast without a gauge as unavailable if marine data fails', async () => {
  stub.handlers.marine = replyWithJson({ error: true }, 500);
  const { body } = await requestForecast(UNGAUGED_COAST).expect(200);
  expect(body.tideSource.kind).toBe('unavailable');
});

it('does not repeat a failed request before the retry delay', async () => {
  stub.handlers.weather = replyWithJson({ error: true }, 500);
  await requestForecast().expect(503);
  await requestForecast().expect(503);
  expect(stub.countRequests('weather')).toBe(1);
});

it('clears refreshFailed once the provider answers again', async () => {
  await requestForecast().expect(200);
  clock.advance(HOUR_MS);
  stub.handlers.weather = replyWithJson({ error: true }, 500);
  await requestForecast().expect(200);

  stub.reset();
  clock.advance(RETRY_DELAY_MS);
  expect((await requestForecast()).body.refreshFailed).toBe(false);
});

describe('after a 429 with Retry-After', () => {
  const replyRateLimited = replyWithJson({ error: true }, 429, { 'Retry-After': '60' });

  it('requests no other point until that time', async () => {
    stub.handlers.weather = replyRateLimited;
    await requestForecast().expect(503);
    stub.reset();
    const otherPoint = createUncachedPoint();

    await requestForecast(otherPoint).expect(503).expect('Retry-After', '60');
    expect(stub.countRequests('weather')).toBe(0);
    clock.advance(MINUTE_MS);
    await requestForecast(otherPoint).expect(200);
  });

  it('still requests the weather if the marine endpoint sent it', async () => {
    stub.handlers.marine = replyRateLimited;
    await requestForecast().expect(200);
    await requestForecast(createUncachedPoint()).expect(200);
    expect([stub.countRequests('weather'), stub.countRequests('marine')]).toEqual([2, 1]);
  });
});
