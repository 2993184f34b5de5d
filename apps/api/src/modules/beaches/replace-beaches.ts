import { sql } from 'drizzle-orm';
import type { Transaction } from '../../common/database/database.js';
import { insertSearchableRows } from '../../common/search/search-index.js';
import { createSearchFields } from '../../common/search/search-text.js';
import type { Beach } from './beaches.schemas.js';
import { beaches } from './beaches.table.js';

export interface BeachRecord extends Beach {
  alternateNames: string[];
  rank: number;
}

export async function deleteBeaches(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.delete(beaches).where(sql`${beaches.id} = any(${sql.param(ids)})`);
}

/** Stores and indexes `records`, in place of any rows with the same ids. */
export async function replaceBeaches(
  transaction: Transaction,
  records: BeachRecord[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const rows = records.map((record) => ({
    ...record,
    ...createSearchFields([record.name, ...record.alternateNames], record.locality),
  }));
  await deleteBeaches(transaction, ids);
  await insertSearchableRows(transaction, beaches, rows);
}
