import { sql } from 'drizzle-orm';
import type { Client } from 'pg';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { signIn } from '../support/accounts.js';
import { CARCAVELOS } from '../support/provider-fixtures.js';
import { buildPlace } from '../support/record-builders.js';
import { startDatabaseProxy } from '../support/tcp-proxy.js';
import { useTestDatabase } from '../support/test-database.js';
import { startTestServer, type RunningServer } from '../support/test-server.js';

const { databaseUrl, database } = useTestDatabase();
const proxy = await startDatabaseProxy(databaseUrl);
let server: RunningServer;

beforeAll(async () => {
  server = await startTestServer(proxy.databaseUrl);
});
afterAll(async () => {
  await server.app.close();
  await proxy.stop();
});

/** As in a restart, PostgreSQL ends each session with error 57P01 and then refuses connections. */
async function stopDatabase() {
  await database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await proxy.stop();
}

async function runWithoutDatabase<Result>(task: () => PromiseLike<Result>): Promise<Result> {
  await stopDatabase();
  try {
    return await task();
  } finally {
    await proxy.start();
  }
}

it('reports a running process that is not ready', async () => {
  const [health, readiness] = await runWithoutDatabase(() =>
    Promise.all([server.request.get('/health'), server.request.get('/ready')]),
  );
  expect(health.status).toBe(200);
  expect(readiness.status).toBe(503);
  expect(readiness.body.error.code).toBe('DATABASE_UNAVAILABLE');
});

it('still serves a forecast that is in memory', async () => {
  const requestForecast = () => server.request.get('/forecast').query(CARCAVELOS);
  await requestForecast().expect(200);
  expect((await runWithoutDatabase(requestForecast)).status).toBe(200);
});

it('returns the connection of a transaction that fails to begin', async () => {
  const pool = database.$client;
  pool.once('acquire', (client: Client) => void client.end());
  await expect(database.transaction(() => Promise.resolve())).rejects.toThrow('begin');
  expect(pool.totalCount).toBe(pool.idleCount);
});

it('answers 200 or 503 through restarts under load, and keeps each confirmed write', async () => {
  const statuses: number[] = [];
  let isLoadRunning = true;

  async function createClientLoop() {
    const user = await signIn(server);
    const place = buildPlace();
    return async () => {
      let confirmedTime = 0;
      for (let time = 1; isLoadRunning; time += 1) {
        const updatedAt = new Date(Date.parse(place.updatedAt) + time).toISOString();
        const write = await user.request.put('/places').send([{ ...place, updatedAt }]);
        const read = await user.request.get('/account/snapshot');
        if (write.ok) confirmedTime = Date.parse(updatedAt);
        statuses.push(write.status, read.status);
      }
      const { body } = await user.request.get('/places').expect(200);
      expect(Date.parse(body[0].updatedAt)).toBeGreaterThanOrEqual(confirmedTime);
    };
  }
  function waitForStatus(status: number) {
    const startIndex = statuses.length;
    const countMatches = () =>
      statuses.slice(startIndex).filter((other) => other === status).length;
    return vi.waitUntil(() => countMatches() >= 20, { timeout: 30_000 });
  }

  const loops = await Promise.all(Array.from({ length: 8 }, createClientLoop));
  const load = Promise.all(loops.map((runLoop) => runLoop()));
  for (let restartCount = 0; restartCount < 5; restartCount += 1) {
    await waitForStatus(200);
    await runWithoutDatabase(() => waitForStatus(503));
  }
  await waitForStatus(200);
  isLoadRunning = false;
  await load;

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
});
