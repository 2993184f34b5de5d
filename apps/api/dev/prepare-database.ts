import { StartupError } from '../src/common/startup-error.js';
import { createDatabaseIfMissing } from './database-admin.js';

/** Creates the database if it is missing. Throws a `StartupError` if PostgreSQL is unusable. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} ` +
        `(${error.message || error.code}). Start the server, or set DATABASE_URL.`,
    );
  });
}
