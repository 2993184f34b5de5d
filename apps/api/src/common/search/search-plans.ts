import { desc, sql, type SQL } from 'drizzle-orm';
import type { Coordinates } from '../schemas/coordinates.schema.js';
import { buildPoint, type SearchableTable } from './search-columns.js';
import type { SearchQuery } from './search-query.js';
import { createNameLexeme } from './search-text.js';

export const MAX_RESULT_COUNT = 20;
const NEAREST_CANDIDATE_COUNT = 200;
const BEST_KNOWN_CANDIDATE_COUNT = 1000;
const MIN_TRIGRAM_SIMILARITY = 0.4;

export interface SearchPlan {
  where?: SQL;
  orderBy: SQL[];
}

export interface SearchScope {
  table: SearchableTable;
  position?: Coordinates;
}

function buildMatch({ table }: SearchScope, tsquery: string): SQL {
  return sql`${table.searchTerms} @@ ${tsquery}::tsquery`;
}

function formatPrefixQuery(words: string[]): string {
  return `${words.map((word) => `${word}:*`).join(' & ')} | ${createNameLexeme(words)}:*`;
}

/** Nearest first, by the cosine of the great-circle angle; without a position, best known first. */
function buildTieBreak({ table, position }: SearchScope): SQL {
  if (!position) return sql`${table.rank}`;
  return desc(sql`sind(${position.lat}) * sind(${table.lat})
    + cosd(${position.lat}) * cosd(${table.lat}) * cosd(${table.lon} - ${position.lon})`);
}

/** The whole name first, then whole words, then prefixes that include the optional words. */
function buildRanking(scope: SearchScope, { words, requiredWords }: SearchQuery): SQL[] {
  const tsqueries = new Set([
    createNameLexeme(words),
    createNameLexeme(requiredWords),
    words.join(' & '),
    formatPrefixQuery(words),
  ]);
  return [...[...tsqueries].map((text) => desc(buildMatch(scope, text))), buildTieBreak(scope)];
}

/**
 * Selects the best ids that pass `filter` among a fixed number of rows, read in index order: the
 * nearest, or without a position the best known. The index measures distance in degrees, so the
 * nearest rows are ordered again by true distance.
 */
function selectLeadingIds(scope: SearchScope, filter: SQL = sql`true`): SQL {
  const { table, position } = scope;
  const indexOrder = position
    ? sql`${buildPoint(table)} <-> ${buildPoint(position)} limit ${NEAREST_CANDIDATE_COUNT}`
    : sql`${table.rank} limit ${BEST_KNOWN_CANDIDATE_COUNT}`;
  return sql`(select ${table.id} from (select * from ${table} order by ${indexOrder}) as ${table}
    where ${filter} order by ${buildTieBreak(scope)} limit ${MAX_RESULT_COUNT})`;
}

function buildIdFilter({ table }: SearchScope, idQueries: SQL[]): SQL {
  return sql`${table.id} = any(array(${sql.join(idQueries, sql` union all `)}))`;
}

export function planSuggestions(scope: SearchScope): SearchPlan {
  const where = buildIdFilter(scope, [selectLeadingIds(scope)]);
  return { where, orderBy: [buildTieBreak(scope)] };
}

/** Ranks only exact names and the nearest and best-known matches, so "praia" costs little. */
export function planBroadSearch(scope: SearchScope, query: SearchQuery): SearchPlan {
  const { table, position } = scope;
  const filter = buildMatch(scope, formatPrefixQuery(query.requiredWords));
  const exactName = buildMatch(scope, createNameLexeme(query.requiredWords));
  const where = buildIdFilter(scope, [
    sql`select ${table.id} from ${table} where ${exactName}`,
    selectLeadingIds({ table }, filter),
    ...(position ? [selectLeadingIds(scope, filter)] : []),
  ]);
  return { where, orderBy: buildRanking(scope, query) };
}

export function planPrefixSearch(scope: SearchScope, query: SearchQuery): SearchPlan {
  // The second alternative finds a name in which a stray space made a word look generic.
  const tsquery = `${formatPrefixQuery(query.requiredWords)} | ${createNameLexeme(query.words)}`;
  return { where: buildMatch(scope, tsquery), orderBy: buildRanking(scope, query) };
}

/** `corrections[i]` holds the alternative spellings of `requiredWords[i]`. */
export function planCorrectedSearch(
  scope: SearchScope,
  { requiredWords }: SearchQuery,
  corrections: string[][],
): SearchPlan {
  const tsquery = requiredWords
    .map((word, index) => `(${[`${word}:*`, ...(corrections[index] ?? [])].join(' | ')})`)
    .join(' & ');
  return { where: buildMatch(scope, tsquery), orderBy: [buildTieBreak(scope)] };
}

/** Finds names despite several typos, or a surplus word such as the country. */
export function planSimilaritySearch(scope: SearchScope, query: SearchQuery): SearchPlan {
  const key = query.requiredWords.join('');
  const similarity = sql`similarity(${scope.table.searchKey}, ${key})`;
  return {
    where: sql`${scope.table.searchKey} % ${key} and ${similarity} >= ${MIN_TRIGRAM_SIMILARITY}`,
    orderBy: [desc(similarity), buildTieBreak(scope)],
  };
}
