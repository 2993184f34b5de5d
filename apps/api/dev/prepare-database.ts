import { createDatabaseIfMissing } from './database-admin.js';

/** Creates the database if it is missing. Exits with one message if PostgreSQL is unusable. */
export async function prepareDatabaseOrExit(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} ` +
        `(${error.message || error.code}). Start the server, or set DATABASE_URL.`,
    );
    process.exit(1);
  });
}
