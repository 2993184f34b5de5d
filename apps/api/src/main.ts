import { parseEnvironment } from './common/config/environment.js';
import { createLogger } from './common/logging/logger.js';
import { exitWithStartupError } from './common/startup-error.js';
import { createApp } from './create-app.js';
import { startServer } from './start-server.js';

async function startProductionServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment);
  await startServer(await createApp({ environment, logger }), environment.PORT);
  logger.info({ port: environment.PORT }, 'Server listening');
}

await startProductionServer().catch(exitWithStartupError);
