import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { afterAll, describe, expect, it } from 'vitest';
import { generateEmail } from '../../support/accounts.js';
import { useTestInbox } from '../../support/test-inbox.js';
import { useTestServer, type RunningServer } from '../../support/test-server.js';

function requestLink(server: RunningServer, email = generateEmail()) {
  return server.request.post('/auth/magic-link').send({ email, language: 'en' });
}

describe('when SMTP is down', () => {
  const inbox = useTestInbox();
  const server = useTestServer(() => ({
    variables: { SMTP_URL: inbox.getSmtpUrl(), SIGN_IN_LIMIT_PER_ADDRESS: '1' },
  }));

  async function requestLinkDuringOutage(email: string) {
    await inbox.stop();
    const response = await requestLink(server, email);
    await inbox.start();
    return response;
  }

  it('responds 503 MAIL_UNAVAILABLE', async () => {
    const { status, body } = await requestLinkDuringOutage(generateEmail());

    expect([status, body.error.code]).toEqual([503, 'MAIL_UNAVAILABLE']);
  });

  it('logs the failure without the address', async () => {
    const email = generateEmail();

    await requestLinkDuringOutage(email);

    expect(server.logLines.join('')).toContain('MAIL_UNAVAILABLE');
    expect(server.logLines.join('')).not.toContain(email);
  });

  it('recovers without a restart, and does not count the failed request', async () => {
    const email = generateEmail();
    await requestLinkDuringOutage(email);

    await requestLink(server, email).expect(204);

    const token = await inbox.waitForToken(email);
    await server.request.post('/auth/verify').send({ token }).expect(200);
  });
});

describe('when SMTP accepts the connection and never responds', () => {
  const silentServer = createServer();
  const server = useTestServer(async () => {
    await once(silentServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = silentServer.address() as AddressInfo;
    return { variables: { SMTP_URL: `smtp://127.0.0.1:${port}`, SMTP_TIMEOUT_MS: '200' } };
  });
  afterAll(() => void silentServer.close());

  it('responds 503 after SMTP_TIMEOUT_MS', async () => {
    await requestLink(server).timeout(10_000).expect(503);
  });
});

describe.each([
  { trustedProxyCount: '1', statusOfOtherAddress: 204 },
  { trustedProxyCount: '0', statusOfOtherAddress: 429 },
])('the limit per client with $trustedProxyCount trusted proxies', (testCase) => {
  const inbox = useTestInbox();
  const server = useTestServer(() => ({
    variables: {
      SMTP_URL: inbox.getSmtpUrl(),
      SUBMISSION_LIMIT_PER_HOUR: '1',
      TRUSTED_PROXY_COUNT: testCase.trustedProxyCount,
    },
  }));

  it(`responds ${testCase.statusOfOtherAddress} when X-Forwarded-For changes`, async () => {
    await requestLink(server).set('X-Forwarded-For', '127.0.0.2').expect(204);
    await requestLink(server)
      .set('X-Forwarded-For', '127.0.0.2')
      .expect(429)
      .expect('Retry-After', /^\d+$/);

    await requestLink(server)
      .set('X-Forwarded-For', '127.0.0.3')
      .expect(testCase.statusOfOtherAddress);
  });
});
