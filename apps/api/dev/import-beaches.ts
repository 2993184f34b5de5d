import { existsSync } from 'node:fs';
import { runImportCommand } from '../src/modules/beaches/import/import-command.js';
import { parseDevEnvironment } from './dev-environment.js';
import { prepareDatabaseOrExit } from './prepare-database.js';

if (existsSync('.env')) process.loadEnvFile();
const { DATABASE_URL } = parseDevEnvironment(process.env);

await prepareDatabaseOrExit(DATABASE_URL);
process.exitCode = await runImportCommand(process.argv.slice(2), DATABASE_URL);
