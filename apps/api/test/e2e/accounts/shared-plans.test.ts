import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { signIn } from '../../support/accounts.js';
import { advanceClock } from '../../support/advance-clock.js';
import { buildPlace, buildRoutine, buildSharedPlan } from '../../support/record-builders.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer(() => ({ variables: { PUBLIC_URL: 'https://sandglass.example' } }));

async function sharePlan(
  plan: object = buildSharedPlan(),
  request = server.request,
): Promise<string> {
  const { body } = await request.post('/shared-plans').send(plan).expect(201);
  return String(body.token);
}

it('gives a guest an https link', async () => {
  const { body } = await server.request.post('/shared-plans').send(buildSharedPlan()).expect(201);

  expect(body.url).toBe(`https://sandglass.example/plan/${body.token}`);
});

it('returns the place, routine and date to anyone with the token', async () => {
  const plan = buildSharedPlan('<script>"&');
  plan.routineSnapshot = { ...plan.routineSnapshot, maxUvIndex: 6, windDirections: ['W'] };
  const token = await sharePlan(plan);

  const { body } = await server.request.get(`/shared-plans/${token}`).expect(200);

  expect(body).toMatchObject(plan);
});

it('holds nothing about the owner', async () => {
  const user = await signIn(server);
  const place = { ...buildPlace(), ownerId: user.id };
  const token = await sharePlan(
    { placeSnapshot: place, routineSnapshot: buildRoutine(place.id), date: '2027-07-03' },
    user.request,
  );

  const { text } = await server.request.get(`/shared-plans/${token}`).expect(200);

  expect([user.id, user.email, place.id].filter((value) => text.includes(value))).toEqual([]);
});

it.each([
  [719, 200],
  [720, 410],
])('responds to a plan aged %i hours with %i', async (ageHours, status) => {
  const token = await sharePlan();

  advanceClock(ageHours, 'hour');

  await server.request.get(`/shared-plans/${token}`).expect(status);
});

it.each([
  ['an unknown', randomUUID()],
  ['a truncated', '3f2a'],
])('responds 404 to %s token', async (_description, token) => {
  const { body } = await server.request.get(`/shared-plans/${token}`).expect(404);

  expect(body.error.code).toBe('SHARED_PLAN_NOT_FOUND');
});

it('rejects a routine outside the allowed ranges', async () => {
  const plan = buildSharedPlan();

  const { body } = await server.request
    .post('/shared-plans')
    .send({ ...plan, routineSnapshot: { ...plan.routineSnapshot, stayMin: 5 } })
    .expect(400);

  expect(body.error.details[0].field).toBe('routineSnapshot.stayMin');
});

it('keeps the token out of the log', async () => {
  const token = await sharePlan();

  await server.request.get(`/shared-plans/${token}`);
  await server.request.get(`/plan/${token}`);

  expect(server.logLines.join('')).not.toContain(token);
});
