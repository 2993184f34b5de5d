import { readFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/database-admin.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { migrateDatabase } from '../../src/common/database/migrate-database.js';
import { sendConcurrentRequests } from '../support/concurrent-requests.js';
import { generateDatabaseUrl } from '../support/database-url.js';
import { replyAfterDelay, replyWithValues } from '../support/open-meteo-stub.js';
import { useOpenMeteoStub } from '../support/provider-fixtures.js';
import { startServerProcess, type ServerProcess } from '../support/server-process.js';

const stub = await useOpenMeteoStub();
const databaseUrl = generateDatabaseUrl();
let servers: [ServerProcess, ServerProcess];

// Both production processes start together, on an empty database.
beforeAll(async () => {
  await createDatabase(databaseUrl);
  const startServer = () =>
    startServerProcess('src/main.ts', {
      ...stub.variables,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '2',
      PROVIDER_TIMEOUT_MS: '60000',
    });
  servers = await Promise.all([startServer(), startServer()]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await dropDatabase(databaseUrl);
});

/** Withholds weather responses until `release` is called. */
function holdWeatherResponses() {
  const pendingReplies: (() => void)[] = [];
  stub.handlers.weather = (...parameters) =>
    pendingReplies.push(() => replyWithValues()(...parameters));
  return {
    waitForRequest: () => vi.waitUntil(() => pendingReplies.length > 0, { timeout: 30_000 }),
    release: () => pendingReplies.forEach((reply) => reply()),
  };
}

it('applies each migration once when several connections migrate together', async () => {
  const emptyDatabaseUrl = generateDatabaseUrl();
  await createDatabase(emptyDatabaseUrl);
  const database = connectDatabase(emptyDatabaseUrl);
  try {
    await Promise.all([1, 2, 3].map(() => migrateDatabase(database)));
    const journal = JSON.parse(await readFile('migrations/meta/_journal.json', 'utf8'));
    const { rowCount } = await database.execute(sql`select from drizzle.__drizzle_migrations`);
    expect(rowCount).toBe(journal.entries.length);
  } finally {
    await database.$client.end();
    await dropDatabase(emptyDatabaseUrl);
  }
});

it.each([
  ['GET', '/dev/scenario'],
  ['POST', '/dev/sign-in-token'],
])('has no %s %s in production', async (method, path) => {
  expect((await fetch(servers[0].baseUrl + path, { method })).status).toBe(404);
});

it('makes one weather and one marine request for 500 misses over two processes', async () => {
  stub.handlers.weather = stub.handlers.marine = replyAfterDelay(500);
  const baseUrls = servers.map(({ baseUrl }) => baseUrl);
  const statuses = await sendConcurrentRequests(baseUrls, '/forecast?lat=38.679&lon=-9.336', 500);
  expect(new Set(statuses)).toEqual(new Set([200]));
  expect([stub.countRequests('weather'), stub.countRequests('marine')]).toEqual([1, 1]);
});

it('leaves the pool free while requests wait for the provider', async () => {
  const hold = holdWeatherResponses();
  const pendingForecasts = servers.flatMap(({ baseUrl }) =>
    [1, 2].map((lon) => fetch(`${baseUrl}/forecast?lat=0&lon=${lon}`)),
  );
  await vi.waitUntil(() => stub.countRequests('weather') === 2, { timeout: 30_000 });

  const readiness = await Promise.all(servers.map(({ baseUrl }) => fetch(`${baseUrl}/ready`)));
  hold.release();
  await Promise.all(pendingForecasts);
  expect(readiness.map(({ status }) => status)).toEqual([200, 200]);
});

it('answers a pending request after SIGTERM, then exits', async () => {
  const [server] = servers;
  const hold = holdWeatherResponses();
  const pendingForecast = fetch(`${server.baseUrl}/forecast?lat=0&lon=3`);
  await hold.waitForRequest();

  const exited = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.baseUrl}/health`)).rejects.toThrow(), 30_000);
  hold.release();

  expect(await (await pendingForecast).json()).toMatchObject({ refreshFailed: false });
  await exited;
});
