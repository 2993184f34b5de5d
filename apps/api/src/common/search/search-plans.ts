import { desc, sql, type SQL } from 'drizzle-orm';
import type { Coordinates } from '../schemas/coordinates.schema.js';
import { selectNearestRows, type SearchableTable } from './search-columns.js';
import type { SearchQuery } from './search-query.js';
import { createNameLexeme } from './search-text.js';

export const MAX_RESULT_COUNT = 20;
const NEAREST_CANDIDATE_COUNT = 200;
const BEST_KNOWN_CANDIDATE_COUNT = 1000;
/**
 * An exact name counts as this many times nearer. "carcavelos" then lists that beach before its
 * neighbours, while "sao pedro" in Lisbon lists São Pedro do Estoril before Brazil's São Pedro.
 */
const EXACT_NAME_WEIGHT = 20;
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

/**
 * Grows with the distance from the position (it is the chord on the unit sphere), or without a
 * position with the rank.
 */
function buildRemoteness({ table, position }: SearchScope): SQL {
  if (!position) return sql`(${table.rank} + 1.0)`;
  return sql`sqrt(abs(1 - sind(${position.lat}) * sind(${table.lat})
    - cosd(${position.lat}) * cosd(${table.lat}) * cosd(${table.lon} - ${position.lon})))`;
}

/** Whole words first, then prefixes that include the optional words, then the rest. */
function buildRanking(scope: SearchScope, { words, requiredWords }: SearchQuery): SQL[] {
  const exactName = createNameLexeme(words);
  const wholeWords = `${words.join(' & ')} | ${exactName} | ${createNameLexeme(requiredWords)}`;
  const weight = sql`case when ${buildMatch(scope, exactName)} then ${EXACT_NAME_WEIGHT} else 1 end`;
  return [
    desc(buildMatch(scope, wholeWords)),
    desc(buildMatch(scope, `${wholeWords} | ${formatPrefixQuery(words)}`)),
    sql`${buildRemoteness(scope)} / ${weight}`,
  ];
}

/**
 * Selects the best ids that pass `filter` among a fixed number of rows: the nearest, or without a
 * position the best known.
 */
function selectLeadingIds(scope: SearchScope, filter: SQL = sql`true`): SQL {
  const { table, position } = scope;
  const candidates = position
    ? selectNearestRows(table, position, NEAREST_CANDIDATE_COUNT)
    : sql`(select * from ${table} order by ${table.rank} limit ${BEST_KNOWN_CANDIDATE_COUNT})`;
  // Ordering by the bare rank lets the scan stop at the last match that it needs.
  const order = position ? buildRemoteness(scope) : table.rank;
  return sql`(select ${table.id} from ${candidates} as ${table}
    where ${filter} order by ${order} limit ${MAX_RESULT_COUNT})`;
}

function buildIdFilter({ table }: SearchScope, idQueries: SQL[]): SQL {
  return sql`${table.id} = any(array(${sql.join(idQueries, sql` union all `)}))`;
}

export function planSuggestions(scope: SearchScope): SearchPlan {
  const where = buildIdFilter(scope, [selectLeadingIds(scope)]);
  return { where, orderBy: [buildRemoteness(scope)] };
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
  return { where: buildMatch(scope, tsquery), orderBy: [buildRemoteness(scope)] };
}

/** Finds names despite several typos, or a surplus word such as the country. */
export function planSimilaritySearch(scope: SearchScope, query: SearchQuery): SearchPlan {
  const key = query.requiredWords.join('');
  const similarity = sql`similarity(${scope.table.searchKey}, ${key})`;
  return {
    where: sql`${scope.table.searchKey} % ${key} and ${similarity} >= ${MIN_TRIGRAM_SIMILARITY}`,
    orderBy: [desc(similarity), buildRemoteness(scope)],
  };
}
