import { existsSync } from 'node:fs';
import { createLogger } from '../src/common/logging/logger.js';
import { createApp } from '../src/create-app.js';
import { createDatabaseIfMissing } from './database-admin.js';
import { parseDevEnvironment, parseInboxPorts } from './dev-environment.js';

if (existsSync('.env')) process.loadEnvFile();
const inboxPorts = parseInboxPorts(process.env);
const environment = parseDevEnvironment({ LOG_LEVEL: 'warn', ...process.env });

await createDatabaseIfMissing(environment.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot use PostgreSQL at ${new URL(environment.DATABASE_URL).host} ` +
      `(${error.message || error.code}). Start the server, or set DATABASE_URL.`,
  );
  process.exit(1);
});

const app = await createApp({
  environment,
  logger: createLogger(environment),
  extraModules: [],
});
app.enableCors();
app.enableShutdownHooks();
await app.listen(environment.PORT);
console.log(`API listening on http://localhost:${environment.PORT}`);
console.log(`Mail inbox on http://localhost:${inboxPorts.INBOX_WEB_PORT}`);
