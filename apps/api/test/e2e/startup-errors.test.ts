import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';
import type { EnvironmentVariables } from '../../src/common/config/environment.js';
import { spawnEntry, type EntryPath } from '../support/server-process.js';

async function runUntilExit(entryPath: EntryPath, variables: EnvironmentVariables) {
  // Nothing listens on this port, so no case can reach a real database.
  const DATABASE_URL = `postgres://postgres:secret@127.0.0.1:${await getPort()}/sandglass`;
  const child = await spawnEntry(entryPath, { DATABASE_URL, ...variables });
  const [stderr] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { exitCode: child.exitCode, lines: stderr.trim().split('\n') };
}

it('names a missing variable of the production entry, without a stack trace', async () => {
  expect(await runUntilExit('src/main.ts', { SMTP_URL: '' })).toEqual({
    exitCode: 1,
    lines: ['Invalid environment variables:', '✖ Required', '  → at SMTP_URL'],
  });
});

it.each<EntryPath>(['src/main.ts', 'dev/main.ts'])(
  'ends %s with one message when PostgreSQL is unreachable',
  async (entryPath) => {
    expect(await runUntilExit(entryPath, {})).toEqual({
      exitCode: 1,
      lines: [expect.stringMatching(/^Cannot use PostgreSQL at .*ECONNREFUSED/)],
    });
  },
);

it('names the variable of a port that is in use', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  expect(await runUntilExit('dev/main.ts', { INBOX_SMTP_PORT: String(port) })).toEqual({
    exitCode: 1,
    lines: [`Port ${port} is in use. Stop its process, or set INBOX_SMTP_PORT.`],
  });
});
