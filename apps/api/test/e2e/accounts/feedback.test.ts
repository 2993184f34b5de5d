import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { feedback } from '../../../src/modules/feedback/feedback.table.js';
import { signIn } from '../../support/accounts.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer();

const MESSAGE = { text: 'The tide was <late> & "high".', appVersion: '1.0.0' };

function selectFeedback(id: string) {
  return server.database.select().from(feedback).where(eq(feedback.id, id));
}

it('stores a guest’s feedback without a user', async () => {
  const { body } = await server.request.post('/feedback').send(MESSAGE).expect(201);

  expect(await selectFeedback(body.id)).toMatchObject([{ ...MESSAGE, userId: null }]);
});

it('stores the id of a signed-in user', async () => {
  const user = await signIn(server);

  const { body } = await user.request.post('/feedback').send(MESSAGE);

  expect(await selectFeedback(body.id)).toMatchObject([{ userId: user.id }]);
});

it('keeps the first text that was sent with an id', async () => {
  const id = randomUUID();
  await server.request.post('/feedback').send({ ...MESSAGE, id });

  await server.request
    .post('/feedback')
    .send({ ...MESSAGE, id, text: 'Other' })
    .expect(201);

  expect(await selectFeedback(id)).toMatchObject([MESSAGE]);
});

it.each([
  [0, 400],
  [1, 201],
  [2000, 201],
  [2001, 400],
])('responds to %i characters with %i', async (length, status) => {
  await server.request
    .post('/feedback')
    .send({ ...MESSAGE, text: 'x'.repeat(length) })
    .expect(status);
});
