import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database, Transaction } from '../../common/database/database.js';
import { places, reminders, routines, tombstones, trips } from './records.table.js';

type Connection = Database | Transaction;
type RecordTable = typeof places | typeof routines | typeof trips | typeof reminders;
type TombstoneKind = typeof tombstones.$inferSelect.kind;

function omitOwner<Columns extends { ownerId: unknown }>({ ownerId, ...columns }: Columns) {
  return columns;
}

export function selectPlaces(connection: Connection, ownerId: string) {
  return connection
    .select()
    .from(places)
    .where(eq(places.ownerId, ownerId))
    .orderBy(places.order, places.createdAt, places.id);
}

export function selectRoutines(connection: Connection, ownerId: string) {
  return connection
    .select(omitOwner(getTableColumns(routines)))
    .from(routines)
    .where(eq(routines.ownerId, ownerId))
    .orderBy(routines.placeId);
}

export function selectTrips(connection: Connection, ownerId: string) {
  return connection
    .select(omitOwner(getTableColumns(trips)))
    .from(trips)
    .where(eq(trips.ownerId, ownerId))
    .orderBy(trips.startDate, trips.id);
}

export function selectReminders(connection: Connection, ownerId: string) {
  return connection
    .select(omitOwner(getTableColumns(reminders)))
    .from(reminders)
    .where(eq(reminders.ownerId, ownerId))
    .orderBy(reminders.placeId);
}

/** Inserts `rows`, and replaces a stored row only with one whose `updatedAt` is later. */
export async function upsertNewerRows<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const recordTable: RecordTable = table;
  const excludedValues = Object.keys(getTableColumns(table)).map(
    (key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`] as const,
  );
  await transaction
    .insert(recordTable)
    .values(rows)
    .onConflictDoUpdate({
      target: [recordTable.ownerId, 'id' in recordTable ? recordTable.id : recordTable.placeId],
      set: Object.fromEntries(excludedValues),
      setWhere: sql`${recordTable.updatedAt} < excluded.updated_at`,
    });
}

export async function listDeletedIds(connection: Connection, ownerId: string): Promise<string[]> {
  const rows = await connection
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(eq(tombstones.ownerId, ownerId));
  return rows.map(({ id }) => id);
}

/** Returns those of `ids` that have a tombstone. */
export async function findDeletedIds(
  transaction: Transaction,
  ownerId: string,
  kind: TombstoneKind,
  ids: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(
      and(eq(tombstones.ownerId, ownerId), eq(tombstones.kind, kind), inArray(tombstones.id, ids)),
    );
  return new Set(rows.map(({ id }) => id));
}

export async function insertTombstones(
  transaction: Transaction,
  ownerId: string,
  kind: TombstoneKind,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction
    .insert(tombstones)
    .values(ids.map((id) => ({ ownerId, kind, id })))
    .onConflictDoNothing();
}
