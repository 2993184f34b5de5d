import { afterAll, beforeAll, inject } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/database-admin.js';
import { connectDatabase, type Database } from '../../src/common/database/database.js';
import { generateDatabaseUrl } from './database-url.js';

export interface TestDatabase {
  databaseUrl: string;
  database: Database;
}

/** Clones the migrated template before the enclosing suite and drops the clone after it. */
export function useTestDatabase(): TestDatabase {
  const databaseUrl = generateDatabaseUrl();
  const database = connectDatabase(databaseUrl, { poolSize: 2 });
  beforeAll(() => createDatabase(databaseUrl, inject('templateDatabaseName')));
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, database };
}
