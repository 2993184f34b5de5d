import { existsSync } from 'node:fs';
import { exitWithStartupError } from '../src/common/startup-error.js';
import { runImportCommand } from '../src/modules/beaches/import/import-command.js';
import { parseDevEnvironment } from './dev-environment.js';
import { prepareDatabase } from './prepare-database.js';

async function importIntoDevDatabase(): Promise<number> {
  const { DATABASE_URL } = parseDevEnvironment(process.env);
  await prepareDatabase(DATABASE_URL);
  return runImportCommand(process.argv.slice(2), DATABASE_URL);
}

if (existsSync('.env')) process.loadEnvFile();
process.exitCode = await importIntoDevDatabase().catch(exitWithStartupError);
