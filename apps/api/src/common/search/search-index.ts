import { createHash } from 'node:crypto';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.js';
import type { SearchableTable } from './search-columns.js';
import { datasetVersions, searchWords } from './search.table.js';

const BATCH_SIZE = 10_000;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Inserts `rows` as one JSON parameter, which is far faster than a parameter for each value. */
export async function insertSearchableRows<Table extends SearchableTable>(
  transaction: Transaction,
  table: Table,
  rows: (Table['$inferSelect'] & { searchTerms: string })[],
): Promise<void> {
  const columnTypes = Object.entries(getTableColumns<SearchableTable>(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await transaction.insert(table).select(
    sql`select * from json_to_recordset(${JSON.stringify(rows)})
      as records(${sql.join(columnTypes, sql`, `)})`,
  );

  const words = new Set(rows.flatMap((row) => row.searchTerms.match(/(?<=^| )\w+/g) ?? []));
  await transaction
    .insert(searchWords)
    .select(sql`select unnest(${sql.param([...words])}::text[])`)
    .onConflictDoNothing();
}

/** Serializes the writers of searchable tables across processes, until the transaction ends. */
async function lockSearchIndex(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('search_index'))`);
}

/** Updates planner statistics and merges the GIN pending lists, which every search would scan. */
async function vacuumTable(database: Database, table: SearchableTable): Promise<void> {
  await database.execute(sql`vacuum analyze ${table}, ${searchWords}`);
}

/** Runs `write` in one transaction; searches see the previous rows until it commits. */
export async function updateSearchableTable<Result>(
  database: Database,
  table: SearchableTable,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction(async (transaction) => {
    await lockSearchIndex(transaction);
    return write(transaction);
  });
  await vacuumTable(database, table);
  return result;
}

export interface Dataset {
  name: string;
  table: SearchableTable;
  /** The dataset is written again when this content changes. */
  content: Buffer;
  write: (transaction: Transaction) => Promise<void>;
}

/** Writes `dataset` unless the database already holds this version of it. */
export async function loadDataset(database: Database, dataset: Dataset): Promise<void> {
  const { name, table, content } = dataset;
  const checksum = createHash('sha256').update(content).digest('hex');
  const isLoaded = async (connection: Database | Transaction) => {
    const isThisVersion = and(
      eq(datasetVersions.name, name),
      eq(datasetVersions.checksum, checksum),
    );
    return (await connection.$count(datasetVersions, isThisVersion)) > 0;
  };

  // The first check takes no lock, so that a server can start during an import.
  if (await isLoaded(database)) return;
  await updateSearchableTable(database, table, async (transaction) => {
    if (await isLoaded(transaction)) return;
    await dataset.write(transaction);
    await transaction
      .insert(datasetVersions)
      .values({ name, checksum })
      .onConflictDoUpdate({ target: datasetVersions.name, set: { checksum } });
  });
}
