import { parseEnvironment } from './common/config/environment.js';
import { createLogger } from './common/logging/logger.js';
import { createApp } from './create-app.js';

const environment = parseEnvironment(process.env);
const logger = createLogger(environment);

const app = await createApp({ environment, logger });
app.enableShutdownHooks();
await app.listen(environment.PORT);
logger.info({ port: environment.PORT }, 'Server listening');
