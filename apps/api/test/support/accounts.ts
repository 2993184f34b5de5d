import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { SignInTokensRepository } from '../../src/modules/auth/sign-in-tokens.repository.js';
import { SignInService } from '../../src/modules/auth/sign-in.service.js';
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
