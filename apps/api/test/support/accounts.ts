import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { SignInTokensRepository } from '../../src/modules/auth/sign-in-tokens.repository.js';
import { SignInService } from '../../src/modules/auth/sign-in.service.js';
import { buildPlace } from './record-builders.js';
import type { RunningServer } from './test-server.js';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns a sign-in token without sending an e-mail. */
export async function createSignInToken(server: RunningServer, email: string): Promise<string> {
  return String(await server.app.get(SignInTokensRepository).createToken(email, Infinity));
}

/** Opens a session, for a new user by default. `request` sends its Bearer header. */
export async function signIn(server: RunningServer, email = generateEmail()) {
  const token = await createSignInToken(server, email);
  const { sessionToken, user } = await server.app.get(SignInService).verifyToken(token);
  const request = supertest.agent(server.baseUrl).auth(sessionToken, { type: 'bearer' });
  return { ...user, sessionToken, request };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** Puts `records`, which maps a route to its array, in the order of its keys. */
export async function putRecords(user: TestUser, records: Record<string, object[]>): Promise<void> {
  for (const [route, body] of Object.entries(records)) {
    await user.request.put(`/${route}`).send(body).expect(200);
  }
}

/** Signs a new user in and gives the account one place. */
export async function signInWithPlace(server: RunningServer) {
  const user = await signIn(server);
  const place = buildPlace();
  await putRecords(user, { places: [place] });
  return { user, place };
}
