import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/time/durations.js';
import { ProviderCacheRepository } from '../../src/modules/weather-provider/provider-cache.repository.js';
import { ProviderPurgeJob } from '../../src/modules/weather-provider/provider-purge.job.js';
import {
  providerCache,
  providerUsage,
} from '../../src/modules/weather-provider/weather-provider.table.js';
import { replyWithValues } from '../support/open-meteo-stub.js';
import {
  CARCAVELOS,
  createUncachedPoint,
  useFrozenClock,
  useOpenMeteoStub,
} from '../support/provider-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const stub = await useOpenMeteoStub();
const server = useTestServer(() => ({
  variables: { ...stub.variables, PROVIDER_CONCURRENCY: '2', PROVIDER_TIMEOUT_MS: '60000' },
}));
const clock = useFrozenClock();

const getForecast = (point: object) => server.request.get('/forecast').query(point).expect(200);

it('shares provider responses between points in one cell', async () => {
  await getForecast({ lat: 38.601, lon: -9.211 });
  await getForecast({ lat: 38.603, lon: -9.213 });
  expect(stub.requests).toHaveLength(2);
});

it('credits the provider for weather and marine data, and the tide station', async () => {
  const { body } = await getForecast(CARCAVELOS);
  expect(body.simulated).toBe(false);
  expect(body.attributions).toMatchObject([
    { text: 'Weather data by Open-Meteo.com' },
    { text: expect.stringContaining('Copernicus Marine') },
    { url: expect.stringContaining('tide-database') },
  ]);
});

it('refreshes the weather after an hour, and keeps the marine data', async () => {
  const point = createUncachedPoint();
  await getForecast(point);
  clock.advance(HOUR_MS);
  const { body } = await getForecast(point);
  expect(body.hours[0].issuedAt).toBe(new Date().toISOString());
  expect([stub.countRequests('weather'), stub.countRequests('marine')]).toEqual([2, 1]);
});

it('takes over the expired lease of a process that died', async () => {
  await server.app.get(ProviderCacheRepository).acquireLease('open-meteo:weather:1,2', MINUTE_MS);
  clock.advance(MINUTE_MS);
  await getForecast({ lat: 1, lon: 2 });
  expect(stub.countRequests('weather')).toBe(1);
});

it('keeps at most PROVIDER_CONCURRENCY weather requests pending', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  stub.handlers.weather = (response, query) => {
    maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
    setTimeout(() => {
      pendingCount -= 1;
      replyWithValues()(response, query);
    }, 100);
  };
  await Promise.all(Array.from({ length: 8 }, () => getForecast(createUncachedPoint())));
  expect(maxPendingCount).toBeLessThanOrEqual(2);
});

it('purges week-old cache rows and past quota periods', async () => {
  await getForecast(createUncachedPoint());
  clock.advance(7 * DAY_MS);
  await server.app.get(ProviderPurgeJob).purgeExpiredRows();
  expect(await server.database.$count(providerCache)).toBe(0);
  expect(await server.database.$count(providerUsage)).toBe(0);
});

it('keeps an expired forecast of yesterday for provider outages', async () => {
  await getForecast(createUncachedPoint());
  clock.advance(DAY_MS);
  await server.app.get(ProviderPurgeJob).purgeExpiredRows();
  expect(await server.database.$count(providerCache)).toBe(2);
});
