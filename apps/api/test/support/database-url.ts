import { randomBytes } from 'node:crypto';
import { replaceDatabaseName } from '../../dev/database-admin.js';
import { DEV_DEFAULTS } from '../../dev/dev-environment.js';

/** A unique database name on the server of DATABASE_URL, so that concurrent runs never collide. */
export function generateDatabaseUrl(): string {
  return replaceDatabaseName(
    process.env.DATABASE_URL ?? DEV_DEFAULTS.DATABASE_URL,
    `sandglass_test_${randomBytes(8).toString('hex')}`,
  );
}
