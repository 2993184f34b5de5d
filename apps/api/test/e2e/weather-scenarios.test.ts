import { beforeEach, expect, it } from 'vitest';
import { ScenarioModule } from '../../dev/weather/scenario.module.js';
import type { Scenario } from '../../dev/weather/simulated-weather.provider.js';
import { CARCAVELOS } from '../support/provider-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer(() => ({ extraModules: [ScenarioModule] }));

const requestForecast = () => server.request.get('/forecast').query(CARCAVELOS);
const selectScenario = (scenario: Scenario) =>
  server.request.put('/dev/scenario').send({ scenario }).expect(200);

// Each test changes the scenario while the normal forecast is cached.
beforeEach(async () => {
  await selectScenario('normal');
  await requestForecast().expect(200);
});

it('labels the weather as simulated', async () => {
  const { body } = await requestForecast();
  expect(body.simulated).toBe(true);
  expect(body.hours[0].source).toBe('Simulated weather');
});

it('reports the selected scenario', async () => {
  await selectScenario('slow');
  await server.request.get('/dev/scenario').expect(200, { scenario: 'slow' });
});

it('serves thunderstorms in the storm scenario', async () => {
  await selectScenario('storm');
  expect((await requestForecast()).body.hours[0].weatherCode).toBe(95);
});

it('serves nulls in the missingValues scenario', async () => {
  await selectScenario('missingValues');
  expect((await requestForecast()).body.hours[0]).toMatchObject({ rainPct: null, waveM: null });
});

it('fails in the providerDown scenario, and recovers on the request after it', async () => {
  await selectScenario('providerDown');
  await requestForecast().expect(503);
  await selectScenario('normal');
  await requestForecast().expect(200);
});
