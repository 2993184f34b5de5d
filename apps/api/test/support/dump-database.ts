import { sql } from 'drizzle-orm';
import type { Database } from '../../src/common/database/database.js';

/** Returns every row of every table as text, to search for a value that must not be stored. */
export async function dumpDatabase(database: Database): Promise<string> {
  const { rows } = await database.execute<{ dump: string }>(
    sql`select schema_to_xml('public', true, false, '')::text as dump`,
  );
  return rows.map(({ dump }) => dump).join();
}
