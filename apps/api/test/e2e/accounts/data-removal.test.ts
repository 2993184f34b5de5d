import { describe, expect, it } from 'vitest';
import { PurgeJob } from '../../../src/modules/purge/purge.job.js';
import { sessions } from '../../../src/modules/auth/auth.table.js';
import { createSignInToken, generateEmail, putRecords, signIn } from '../../support/accounts.js';
import { advanceClock } from '../../support/advance-clock.js';
import { dumpDatabase } from '../../support/dump-database.js';
import { buildAccountRecords, buildPlace, buildSharedPlan } from '../../support/record-builders.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer();

/** Creates a user with rows in every table that holds personal data. */
async function createFullAccount() {
  const user = await signIn(server);
  await putRecords(user, buildAccountRecords(2));
  await user.request.delete(`/places/${buildPlace().id}`).expect(204);
  await user.request.post('/shared-plans').send(buildSharedPlan()).expect(201);
  await user.request.post('/feedback').send({ text: 'Hello', appVersion: '1.0.0' }).expect(201);
  await createSignInToken(server, user.email);
  return user;
}

describe('DELETE /account', () => {
  it('removes every row of the user and none of another user', async () => {
    await createFullAccount();
    const dumpBefore = await dumpDatabase(server.database);
    const user = await createFullAccount();

    await user.request.delete('/account').expect(204);

    expect(await dumpDatabase(server.database)).toBe(dumpBefore);
  });

  it('signs out the user’s other phones', async () => {
    const firstPhone = await signIn(server);
    const secondPhone = await signIn(server, firstPhone.email);

    await firstPhone.request.delete('/account');

    await secondPhone.request.get('/places').expect(401);
  });

  it('leaves nothing of writes that run concurrently', async () => {
    const user = await signIn(server);
    const putPlace = () => user.request.put('/places').send([buildPlace()]);

    const responses = await Promise.all([
      putPlace(),
      user.request.delete('/account'),
      putPlace(),
      putPlace(),
    ]);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await dumpDatabase(server.database)).not.toContain(user.id);
  });
});

describe('the purge job', () => {
  const runPurge = () => server.app.get(PurgeJob).purgeExpiredRows();

  it('keeps rows that have not expired', async () => {
    await createFullAccount();
    const dumpBefore = await dumpDatabase(server.database);

    await runPurge();

    expect(await dumpDatabase(server.database)).toBe(dumpBefore);
  });

  it('removes the address of an expired sign-in token', async () => {
    const email = generateEmail();
    await createSignInToken(server, email);
    advanceClock(15, 'minute');

    await runPurge();

    expect(await dumpDatabase(server.database)).not.toContain(email);
  });

  it('removes the content of an expired plan, whose link stays expired', async () => {
    const { body } = await server.request.post('/shared-plans').send(buildSharedPlan('Guincho'));
    advanceClock(31, 'day');

    await runPurge();

    expect(await dumpDatabase(server.database)).not.toContain('Guincho');
    await server.request.get(`/shared-plans/${body.token}`).expect(410);
  });

  it('removes a plan’s token a year after it expired', async () => {
    const { body } = await server.request.post('/shared-plans').send(buildSharedPlan());
    advanceClock(400, 'day');

    await runPurge();

    await server.request.get(`/shared-plans/${body.token}`).expect(404);
  });

  it('removes sessions that were idle for a year', async () => {
    await signIn(server);
    advanceClock(366, 'day');

    await runPurge();

    expect(await server.database.$count(sessions)).toBe(0);
  });
});
