import { describe, expect, it } from 'vitest';
import { createSignInToken, generateEmail, signIn } from '../../support/accounts.js';
import { advanceClock } from '../../support/advance-clock.js';
import { dumpDatabase } from '../../support/dump-database.js';
import { useTestInbox } from '../../support/test-inbox.js';
import { useTestServer } from '../../support/test-server.js';

const inbox = useTestInbox();
const server = useTestServer(() => ({
  variables: { SMTP_URL: inbox.getSmtpUrl(), PUBLIC_URL: 'https://sandglass.example/' },
}));

function requestLink(email: string, language = 'en') {
  return server.request.post('/auth/magic-link').send({ email, language });
}

function verifyToken(token: string) {
  return server.request.post('/auth/verify').send({ token });
}

describe('POST /auth/magic-link', () => {
  it('sends a link whose token opens a session', async () => {
    const email = generateEmail();
    await requestLink(email).expect(204);

    const { body } = await verifyToken(await inbox.waitForToken(email)).expect(200);

    expect(body.user.email).toBe(email);
    await server.request.get('/places').auth(body.sessionToken, { type: 'bearer' }).expect(200);
  });

  it('puts the same https link in the HTML and text parts', async () => {
    const email = generateEmail();
    await requestLink(email);

    const { html, text } = await inbox.waitForEmail(email);

    const link = `https://sandglass.example/sign-in?token=${await inbox.waitForToken(email)}`;
    expect(text).toContain(link);
    expect(html).toContain(`href="${link}"`);
  });

  it('acceptance check 11: a request in German gets a German e-mail', async () => {
    const email = generateEmail();
    await requestLink(email, 'de');

    expect(await inbox.waitForEmail(email)).toMatchObject({
      subject: 'Dein Anmeldelink für Sandglass',
      text: expect.stringContaining('läuft in 15 Minuten ab'),
      html: expect.stringContaining('Bei Sandglass anmelden'),
    });
  });

  it.each([
    ['en', 'Your Sandglass sign-in link'],
    ['pt', 'A tua ligação para entrar no Sandglass'],
    ['es', 'Tu enlace para entrar en Sandglass'],
    ['fr', 'Votre lien de connexion à Sandglass'],
  ])('writes the e-mail in language %s', async (language, subject) => {
    const email = generateEmail();
    await requestLink(email, language);

    expect(await inbox.waitForEmail(email)).toMatchObject({
      subject,
      html: expect.stringContaining(`<html lang="${language}">`),
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const user = await signIn(server);
    await requestLink(`  ${user.email.toUpperCase()} `);

    const { body } = await verifyToken(await inbox.waitForToken(user.email));

    expect(body.user.id).toBe(user.id);
  });

  it('responds the same whether or not the account exists', async () => {
    const known = await requestLink((await signIn(server)).email);
    const unknown = await requestLink(generateEmail());

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it.each(['', 'name', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'rejects the address %j',
    async (email) => {
      const { body } = await requestLink(email).expect(400);

      expect(body.error.details[0].field).toBe('email');
    },
  );

  it('sends five e-mails to an address that requests more concurrently', async () => {
    const email = generateEmail();

    const responses = await Promise.all(Array.from({ length: 8 }, () => requestLink(email)));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      204, 204, 204, 204, 204, 429, 429, 429,
    ]);
  });

  it('accepts a limited address again after 15 minutes', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => createSignInToken(server, email)));
    await requestLink(email).expect(429);

    advanceClock(15, 'minute');

    await requestLink(email).expect(204);
  });
});

describe('POST /auth/verify', () => {
  it('accepts a token once among concurrent requests', async () => {
    const token = await createSignInToken(server, generateEmail());

    const responses = await Promise.all(Array.from({ length: 4 }, () => verifyToken(token)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
  });

  it.each([
    [14, 200],
    [15, 410],
  ])('responds to a token aged %i minutes with %i', async (ageMinutes, status) => {
    const token = await createSignInToken(server, generateEmail());

    advanceClock(ageMinutes, 'minute');

    await verifyToken(token).expect(status);
  });

  it('reports an unknown token as expired', async () => {
    const { body } = await verifyToken('unknown').expect(410);

    expect(body.error.code).toBe('LINK_EXPIRED');
  });

  it('accepts a token after its link page was fetched', async () => {
    const token = await createSignInToken(server, generateEmail());

    await server.request.get('/sign-in').query({ token }).expect(200);

    await verifyToken(token).expect(200);
  });
});

describe('secrets', () => {
  async function signInByEmail() {
    const email = generateEmail();
    await requestLink(email);
    const token = await inbox.waitForToken(email);
    await server.request.get('/sign-in').query({ token });
    const sessionToken: string = (await verifyToken(token)).body.sessionToken;
    await server.request.get('/places').auth(sessionToken, { type: 'bearer' }).expect(200);
    return { email, token, sessionToken };
  }

  it('stores no token in clear text', async () => {
    const { email, token, sessionToken } = await signInByEmail();

    const dump = await dumpDatabase(server.database);

    expect(dump).toContain(email);
    expect(dump).not.toContain(token);
    expect(dump).not.toContain(sessionToken);
  });

  it('logs no token or address', async () => {
    const secrets = Object.values(await signInByEmail());

    const log = server.logLines.join('');

    expect(log).toContain('/auth/verify');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
