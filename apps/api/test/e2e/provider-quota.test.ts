import { beforeEach, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/time/durations.js';
import { signIn } from '../support/accounts.js';
import {
  createUncachedPoint,
  useFrozenClock,
  useOpenMeteoStub,
} from '../support/provider-fixtures.js';
import { buildPlace } from '../support/record-builders.js';
import { useTestServer } from '../support/test-server.js';

// A wind grid costs 25 calls, so anonymous clients get two a minute, and one client three a day.
const stub = await useOpenMeteoStub();
const server = useTestServer(() => ({
  variables: {
    ...stub.variables,
    TRUSTED_PROXY_COUNT: '1',
    PROVIDER_QUOTA_PER_MINUTE: '100',
    PROVIDER_QUOTA_PER_DAY: '375',
  },
}));
const clock = useFrozenClock();
beforeEach(() => clock.advance(DAY_MS));

function requestAnonymously(path: string, address: string, point = createUncachedPoint()) {
  return server.request.get(path).query(point).set('X-Forwarded-For', address);
}

async function exhaustAnonymousBudget() {
  await requestAnonymously('/wind-grid', '192.0.2.1').expect(200);
  await requestAnonymously('/wind-grid', '192.0.2.2').expect(200);
}

it('refuses anonymous misses past half of the quota, and says when to retry', async () => {
  await exhaustAnonymousBudget();
  const response = await requestAnonymously('/forecast', '192.0.2.3').expect(503);
  expect(response.body.error.code).toBe('PROVIDER_QUOTA_EXCEEDED');
  expect(response.headers['retry-after']).toBe('60');
  expect(stub.requests).toHaveLength(2);
});

it('refreshes a saved place that an anonymous client has just been refused', async () => {
  await exhaustAnonymousBudget();
  const point = createUncachedPoint();
  await requestAnonymously('/forecast', '192.0.2.3', point).expect(503);

  const user = await signIn(server);
  const place = buildPlace(point);
  await user.request.put('/places').send([place]).expect(200);
  await user.request.get('/forecast').query({ placeId: place.id }).expect(200);
});

it('does not charge refused requests to the reserved half', async () => {
  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) => requestAnonymously('/wind-grid', `192.0.2.${index}`)),
  );
  expect(responses.filter(({ ok }) => ok)).toHaveLength(2);

  const user = await signIn(server);
  await user.request.get('/wind-grid').query(createUncachedPoint()).expect(200);
  await user.request.get('/wind-grid').query(createUncachedPoint()).expect(200);
});

it('serves the cached forecast to an anonymous client past the budget', async () => {
  const point = createUncachedPoint();
  await requestAnonymously('/forecast', '192.0.2.3', point).expect(200);
  clock.advance(HOUR_MS);
  await exhaustAnonymousBudget();
  const { body } = await requestAnonymously('/forecast', '192.0.2.3', point).expect(200);
  expect(body.refreshFailed).toBe(true);
});

it('limits one client to a fifth of the day, without affecting another', async () => {
  for (const expectedStatus of [200, 200, 200, 503]) {
    await requestAnonymously('/wind-grid', '192.0.2.1').expect(expectedStatus);
    clock.advance(MINUTE_MS);
  }
  await requestAnonymously('/wind-grid', '192.0.2.2').expect(200);
});
