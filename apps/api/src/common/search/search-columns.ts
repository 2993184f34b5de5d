import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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

const MIN_WRAPPING_LONGITUDE = 175;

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

function buildPoint({ lat, lon }: Record<'lat' | 'lon', SQLWrapper>) {
  return sql`point(${lon}, ${lat})`;
}

/**
 * Selects the `count` rows nearest to a point in degrees, which the index can order by; callers
 * order them again by true distance. Near the antimeridian it adds `count` rows from the far side.
 */
export function selectNearestRows(
  table: SearchableTable,
  { lat, lon }: Record<'lat' | 'lon', SQLWrapper>,
  count: number,
): SQL {
  const pointLon = sql`${lon}::float8`;
  const wrappedLon = sql`${pointLon} - 360 * sign(${pointLon})`;
  return sql`(
    (select * from ${table}
      order by ${buildPoint(table)} <-> ${buildPoint({ lat, lon })} limit ${count})
    union all
    (select * from ${table} where abs(${pointLon}) > ${MIN_WRAPPING_LONGITUDE}
      order by ${buildPoint(table)} <-> ${buildPoint({ lat, lon: wrappedLon })} limit ${count})
  )`;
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
