import { existsSync } from 'node:fs';
import { createLogger } from '../src/common/logging/logger.js';
import { exitWithStartupError } from '../src/common/startup-error.js';
import { createApp } from '../src/create-app.js';
import { startServer } from '../src/start-server.js';
import { parseDevEnvironment, parseInboxPorts, UNLIMITED_PROVIDER } from './dev-environment.js';
import { startMailInbox } from './mail-inbox.js';
import { MapTilesModule } from './map/map-tiles.module.js';
import { prepareDatabase } from './prepare-database.js';
import { requireFreePorts } from './require-free-ports.js';
import { TestLoginModule } from './test-login.module.js';
import { ScenarioModule } from './weather/scenario.module.js';
import { SimulatedWeatherProvider } from './weather/simulated-weather.provider.js';

async function startDevServer(isLive: boolean): Promise<void> {
  const inboxPorts = parseInboxPorts(process.env);
  const previewUrl = 'http://localhost:8082';
  const environment = parseDevEnvironment({
    LOG_LEVEL: 'warn',
    SMTP_URL: `smtp://127.0.0.1:${inboxPorts.INBOX_SMTP_PORT}`,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    SIGN_IN_URL: `${previewUrl}/sign-in`,
    APP_URL: `${previewUrl}/`,
    ...(isLive ? {} : UNLIMITED_PROVIDER),
    ...process.env,
  });

  await requireFreePorts({ PORT: environment.PORT, ...inboxPorts });
  await prepareDatabase(environment.DATABASE_URL);
  await startMailInbox({ smtp: inboxPorts.INBOX_SMTP_PORT, web: inboxPorts.INBOX_WEB_PORT });

  const app = await createApp({
    environment,
    logger: createLogger(environment),
    weatherProvider: isLive ? undefined : new SimulatedWeatherProvider(),
    extraModules: [TestLoginModule, MapTilesModule, ...(isLive ? [] : [ScenarioModule])],
  });
  app.enableCors();
  await startServer(app, environment.PORT);
  console.log(
    `API on http://localhost:${environment.PORT} (${isLive ? 'live' : 'simulated'} weather)`,
  );
  console.log(`Mail inbox on http://localhost:${inboxPorts.INBOX_WEB_PORT}`);
}

if (existsSync('.env')) process.loadEnvFile();
await startDevServer(process.argv.includes('--live')).catch(exitWithStartupError);
