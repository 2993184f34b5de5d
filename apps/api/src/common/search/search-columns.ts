import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  customType,
  doublePrecision,
  index,
  integer,
  text,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type PgTable,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The columns that every table searched by name and position has. */
export const searchColumns = {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  /** Lower is better known. Orders equal matches when the position is unknown. */
  rank: integer().notNull(),
  searchKey: text().notNull(),
  searchTerms: tsvector().notNull(),
};

type SearchColumnName = keyof typeof searchColumns;
export type SearchableTable = PgTable & Record<SearchColumnName, AnyPgColumn>;

export function buildPoint({ lat, lon }: Record<'lat' | 'lon', SQLWrapper | number>) {
  return sql`point(${lon}, ${lat})`;
}

export function createSearchIndexes(
  tableName: string,
  columns: Record<SearchColumnName, ExtraConfigColumn>,
) {
  return [
    index(`${tableName}_search_terms_index`).using('gin', columns.searchTerms),
    index(`${tableName}_search_key_index`).using('gin', columns.searchKey.op('gin_trgm_ops')),
    index(`${tableName}_point_index`).using('gist', buildPoint(columns)),
    index(`${tableName}_rank_index`).on(columns.rank),
  ];
}
