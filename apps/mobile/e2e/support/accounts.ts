import { expect } from '@playwright/test';

import { createApiClient, unwrapResponse } from '../../src/services/api/apiClient';
import type { Records } from '../../src/services/sync/recordWrites';
import { apiUrl, inboxUrl } from './addresses';

export const realServer = { baseUrl: apiUrl, fetch };

export function generateEmail(): string {
  return `user.${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** The test login: the token that the e-mail would carry. */
export async function createSignInToken(email: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/sign-in-token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  return ((await response.json()) as { token: string }).token;
}

/** Creates an account that holds `records` on the real server, with a client for its session. */
export async function createAccount(records: Partial<Records> = {}) {
  const body = { token: await createSignInToken(generateEmail()) };
  const { user, sessionToken } = await unwrapResponse(
    createApiClient(realServer, () => null).POST('/auth/verify', { body }),
  );
  const api = createApiClient(realServer, () => sessionToken);
  await unwrapResponse(api.PUT('/places', { body: records.places ?? [] }));
  await unwrapResponse(api.PUT('/routines', { body: records.routines ?? [] }));
  await unwrapResponse(api.PUT('/trips', { body: records.trips ?? [] }));
  await unwrapResponse(api.PUT('/reminders', { body: records.reminders ?? [] }));
  return { user, sessionToken, api };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

interface InboxEmail {
  to: { address: string }[];
  subject: string;
  text: string;
}

/** Reads the dev inbox, which has received the e-mail over SMTP. */
export async function waitForEmail(address: string) {
  let email: InboxEmail | undefined;
  await expect(async () => {
    const emails = (await (await fetch(`${inboxUrl}/api/email`)).json()) as InboxEmail[];
    email = emails.find(({ to }) => to[0]?.address === address);
    expect(email).toBeDefined();
  }).toPass();
  return { subject: email?.subject, link: String(email?.text.match(/http\S+/)) };
}
