import type { NestExpressApplication } from '@nestjs/platform-express';
import supertest from 'supertest';
import { afterAll, beforeAll } from 'vitest';
import { parseDevEnvironment, UNLIMITED_PROVIDER } from '../../dev/dev-environment.js';
import { SimulatedWeatherProvider } from '../../dev/weather/simulated-weather.provider.js';
import type { AppOptions } from '../../src/app.module.js';
import type { EnvironmentVariables } from '../../src/common/config/environment.js';
import { createLogger } from '../../src/common/logging/logger.js';
import { createApp } from '../../src/create-app.js';
import { useTestDatabase, type TestDatabase } from './test-database.js';

export interface TestServerOptions extends Omit<AppOptions, 'environment' | 'logger'> {
  variables?: EnvironmentVariables;
}

export interface RunningServer {
  app: NestExpressApplication;
  baseUrl: string;
  request: ReturnType<typeof supertest>;
  logLines: string[];
}

/** Starts the application in this process, on a free loopback port. Stop it with `app.close()`. */
export async function startTestServer(
  databaseUrl: string,
  { variables, ...appOptions }: TestServerOptions = {},
): Promise<RunningServer> {
  const environment = parseDevEnvironment({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    RATE_LIMIT_PER_MINUTE: '1000000',
    SUBMISSION_LIMIT_PER_HOUR: '1000000',
    ...UNLIMITED_PROVIDER,
    ...variables,
  });
  const logLines: string[] = [];
  const logger = createLogger(environment, { write: (line) => logLines.push(line) });
  // The Open-Meteo client runs only against a stub that the test names, never the real service.
  const weatherProvider = variables?.OPEN_METEO_FORECAST_URL
    ? undefined
    : new SimulatedWeatherProvider();
  const app = await createApp({ environment, logger, weatherProvider, ...appOptions });
  await app.listen(0, '127.0.0.1');
  const baseUrl = await app.getUrl();
  return { app, baseUrl, request: supertest(baseUrl), logLines };
}

/**
 * Runs a server on its own database for the enclosing suite. The fields of `RunningServer` are
 * assigned in `beforeAll`, so read them inside tests and hooks only.
 */
export function useTestServer(
  getOptions?: () => TestServerOptions | Promise<TestServerOptions>,
): RunningServer & TestDatabase {
  const server = useTestDatabase() as RunningServer & TestDatabase;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(server.databaseUrl, await getOptions?.()));
  });
  afterAll(() => server.app.close());
  return server;
}
