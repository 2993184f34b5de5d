import { parseEnvironment } from './common/config/environment.js';
import { DATABASE } from './common/database/database.js';
import { createLogger } from './common/logging/logger.js';
import { createApp } from './create-app.js';
import { loadBundledData } from './modules/beaches/load-bundled-data.js';

const environment = parseEnvironment(process.env);
const logger = createLogger(environment);

const app = await createApp({ environment, logger });
await loadBundledData(app.get(DATABASE));
app.enableShutdownHooks();
await app.listen(environment.PORT);
logger.info({ port: environment.PORT }, 'Server listening');
