import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import getPort from 'get-port';
import { DEV_DEFAULTS } from '../../dev/dev-environment.js';
import type { EnvironmentVariables } from '../../src/common/config/environment.js';

const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  baseUrl: string;
  child: ChildProcess;
  /** Sends SIGTERM and waits for the process to exit. */
  stop: () => Promise<void>;
}

async function isReady(baseUrl: string): Promise<boolean> {
  const response = await fetch(`${baseUrl}/ready`).catch(() => undefined);
  return response?.ok ?? false;
}

export type EntryPath = 'src/main.ts' | 'dev/main.ts';

/** Runs an entry point as a child process, by default on free ports, and pipes its stderr. */
export async function spawnEntry(entryPath: EntryPath, variables: EnvironmentVariables) {
  const smtpPort = await getPort();
  return spawn(process.execPath, ['--import', '@swc-node/register/esm-register', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: {
      ...DEV_DEFAULTS,
      PORT: String(await getPort()),
      INBOX_WEB_PORT: String(await getPort()),
      INBOX_SMTP_PORT: String(smtpPort),
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      RATE_LIMIT_PER_MINUTE: '1000000000',
      SUBMISSION_LIMIT_PER_HOUR: '1000000000',
      ...variables,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}

/** Runs an entry point and waits until `/ready` succeeds. */
export async function startServerProcess(
  entryPath: EntryPath,
  variables: EnvironmentVariables,
): Promise<ServerProcess> {
  const port = await getPort();
  const child = await spawnEntry(entryPath, { PORT: String(port), ...variables });
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'exit');
  const baseUrl = `http://127.0.0.1:${port}`;

  while (!(await isReady(baseUrl))) {
    if (child.exitCode !== null)
      throw new Error(`${entryPath} exited with code ${child.exitCode}.`);
    await delay(POLL_INTERVAL_MS);
  }
  const stop = async () => {
    child.kill('SIGTERM');
    await exited;
  };
  return { baseUrl, child, stop };
}
