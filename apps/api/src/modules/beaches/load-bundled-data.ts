import type { Database } from '../../common/database/database.js';
import { loadTowns } from '../towns/load-towns.js';
import { loadStarterBeaches } from './starter-beaches.js';

/** Loads the starter beaches and the towns. Idempotent, and safe in concurrent processes. */
export async function loadBundledData(database: Database): Promise<void> {
  await loadStarterBeaches(database);
  await loadTowns(database);
}
