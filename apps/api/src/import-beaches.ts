import { runImportCommand } from './modules/beaches/import/import-command.js';

process.exitCode = await runImportCommand(process.argv.slice(2), process.env.DATABASE_URL);
