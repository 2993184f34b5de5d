import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, getDatabaseName } from '../../dev/database-admin.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { migrateDatabase } from '../../src/common/database/migrate-database.js';
import { generateDatabaseUrl } from './database-url.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates the template that each test file clones, and drops it after the run. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = generateDatabaseUrl();
  await createDatabase(templateUrl);
  const database = connectDatabase(templateUrl);
  await migrateDatabase(database);
  await database.$client.end();
  project.provide('templateDatabaseName', getDatabaseName(templateUrl));
  return () => dropDatabase(templateUrl);
}
