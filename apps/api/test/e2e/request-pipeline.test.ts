import { Controller, Get, Module } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { InjectDatabase, type Database } from '../../src/common/database/database.js';
import { Authentication } from '../../src/common/http/authentication.decorator.js';
import { MAX_BODY_BYTES } from '../../src/create-app.js';
import { useTestServer } from '../support/test-server.js';

const SECRET = 'secret-value';

@Controller()
class FailingController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get('failing-query')
  @Authentication('public')
  runFailingQuery() {
    return this.database.execute(sql`select ${`${SECRET}\n    at ${SECRET}`}::integer`);
  }
}

@Module({ controllers: [FailingController] })
class FailingModule {}

describe('errors and logs', () => {
  const server = useTestServer(() => ({ extraModules: [FailingModule] }));

  function waitForLogLine({ headers }: { headers: Record<string, string> }): Promise<string> {
    return vi.waitUntil(() =>
      server.logLines.find((line) => line.includes(String(headers['x-request-id']))),
    );
  }

  it('answers an unknown route in the error format', async () => {
    const response = await server.request.get('/unknown').expect(404);
    expect(response.body).toEqual({
      error: { code: 'NOT_FOUND', message: expect.any(String), details: [] },
    });
  });

  it('answers an oversized body with 413', async () => {
    const text = 'x'.repeat(MAX_BODY_BYTES);
    const response = await server.request.post('/feedback').send({ text }).expect(413);
    expect(response.body.error.code).toBe('PAYLOAD_TOO_LARGE');
  });

  it('hides the cause of a 500 from the client', async () => {
    const response = await server.request.get('/failing-query').expect(500);
    expect(response.body.error).toMatchObject({ code: 'INTERNAL_ERROR' });
    expect(response.text).not.toContain(SECRET);
  });

  it('logs a 500 with its cause but without query parameters', async () => {
    const logLine = await waitForLogLine(await server.request.get('/failing-query'));
    expect(JSON.parse(logLine)).toMatchObject({ status: 500, err: { cause: { code: '22P02' } } });
    expect(logLine).not.toContain(SECRET);
  });

  it.each([`/shared-plans/${SECRET}`, `/sign-in?token=${SECRET}`, `/${SECRET}`])(
    'logs neither the URL nor the headers of %s',
    async (path) => {
      const response = await server.request.get(path).auth(SECRET, { type: 'bearer' });
      expect(await waitForLogLine(response)).not.toContain(SECRET);
    },
  );

  it('logs the route pattern, and no coordinates or client address', async () => {
    const response = await server.request.get('/forecast?lat=38.679&lon=-9.336');
    const logLine = await waitForLogLine(response);
    expect(JSON.parse(logLine)).toMatchObject({ method: 'GET', route: '/forecast', status: 200 });
    expect(logLine).not.toMatch(/38\.679|127\.0\.0\.1/);
  });

  it('sets security headers', async () => {
    await server.request.get('/health').expect('X-Content-Type-Options', 'nosniff');
  });
});

describe.each([
  { proxyCount: '0', secondClientStatus: 429 },
  { proxyCount: '1', secondClientStatus: 200 },
])('rate limit with TRUSTED_PROXY_COUNT=$proxyCount', ({ proxyCount, secondClientStatus }) => {
  const server = useTestServer(() => ({
    variables: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: proxyCount },
  }));
  const requestFrom = (path: string, address: string) =>
    server.request.get(path).set('X-Forwarded-For', address);

  it('answers 429 with Retry-After past the limit', async () => {
    await requestFrom('/health', '192.0.2.1').expect(200);
    const response = await requestFrom('/health', '192.0.2.1').expect('Retry-After', /^\d+$/);
    expect(response.body.error.code).toBe('TOO_MANY_REQUESTS');
  });

  it(`answers ${secondClientStatus} to a second forwarded address`, async () => {
    await requestFrom('/ready', '192.0.2.1').expect(200);
    await requestFrom('/ready', '192.0.2.2').expect(secondClientStatus);
  });
});
