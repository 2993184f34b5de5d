import { resolve } from 'node:path';
import { connectDatabase } from '../../../common/database/database.js';
import { isConnectionError } from '../../../common/database/is-connection-error.js';
import { migrateDatabase } from '../../../common/database/migrate-database.js';
import { loadBundledData } from '../load-bundled-data.js';
import { importBeaches, type ImportCounts } from './import-beaches.js';
import { ImportError } from './import-error.js';
import { parseFeature, SKIP_REASONS, type ParsedFeature } from './parse-feature.js';
import { readFeatures } from './read-features.js';

function describeSkippedFeatures(features: ParsedFeature[]): string[] {
  return Object.entries(SKIP_REASONS).flatMap(([reason, description]) => {
    const indexes = features.flatMap(({ skipReason }, index) =>
      skipReason === reason ? index : [],
    );
    if (indexes.length === 0) return [];
    return `Skipped ${indexes.length}: ${description} (first: features[${indexes[0]}])`;
  });
}

/** Reads and checks a whole file, so that a wrong one fails before the database is changed. */
export async function readBeachFile(filePath: string): Promise<ParsedFeature[]> {
  const features = (await readFeatures(filePath)).map(parseFeature);
  if (features.some(({ beach }) => beach)) return features;
  const summary = `None of the file's ${features.length} features is a named public beach.`;
  throw new ImportError([summary, ...describeSkippedFeatures(features)].join('\n'));
}

async function storeBeaches(databaseUrl: string, features: ParsedFeature[]): Promise<ImportCounts> {
  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    await loadBundledData(database);
    return await importBeaches(database, features, (writtenCount, totalCount) =>
      console.error(`Wrote ${writtenCount} of ${totalCount} beaches`),
    );
  } finally {
    await database.$client.end();
  }
}

async function importFile(commandArguments: string[], databaseUrl?: string): Promise<void> {
  const [fileArgument] = commandArguments;
  if (!fileArgument || commandArguments.length > 1) {
    throw new ImportError('Expected one argument: the path of an OpenStreetMap GeoJSON export.');
  }
  if (!databaseUrl) throw new ImportError('DATABASE_URL is not set.');

  // npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
  const features = await readBeachFile(resolve(process.env.INIT_CWD ?? '', fileArgument));
  console.error(`Read ${features.length} features`);
  const counts = await storeBeaches(databaseUrl, features);

  console.log(
    [
      `Added ${counts.addedCount}, refreshed ${counts.refreshedCount}, removed ${counts.removedCount}`,
      `Merged ${counts.duplicateCount}: duplicates of another beach`,
      ...describeSkippedFeatures(features),
    ].join('\n'),
  );
}

/** Prints progress to stderr and the report to stdout. Resolves to the process's exit code. */
export async function runImportCommand(
  commandArguments: string[],
  databaseUrl?: string,
): Promise<number> {
  try {
    await importFile(commandArguments, databaseUrl);
    return 0;
  } catch (error) {
    if (error instanceof ImportError) console.error(`Nothing was imported. ${error.message}`);
    else if (isConnectionError(error)) console.error('PostgreSQL at DATABASE_URL is unreachable.');
    // Drizzle's own message would print a whole batch of rows; its cause is PostgreSQL's error.
    else console.error(error instanceof Error ? (error.cause ?? error) : error);
    return 1;
  }
}
