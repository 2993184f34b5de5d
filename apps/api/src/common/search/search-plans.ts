import { desc, sql, type SQL } from 'drizzle-orm';
import { selectNearestRows, type SearchableTable } from './search-columns.js';
import type { SearchValues } from './search-values.js';

export const MAX_RESULT_COUNT = 20;
/** The index orders by degrees, so the nearest rows by true distance need a margin. */
const SUGGESTION_CANDIDATE_COUNT = 4 * MAX_RESULT_COUNT;
const NEAREST_CANDIDATE_COUNT = 200;
const BEST_KNOWN_CANDIDATE_COUNT = 1000;
/**
 * An exact name counts as this many times nearer. "carcavelos" then lists that beach before its
 * neighbours, while "sao pedro" in Lisbon lists São Pedro do Estoril before Brazil's São Pedro.
 */
const EXACT_NAME_WEIGHT = 20;
const MIN_TRIGRAM_SIMILARITY = 0.4;

const POSITION = { lat: sql.placeholder('lat'), lon: sql.placeholder('lon') };

/** Clauses with placeholders for the position and for `SearchValues`. */
export interface SearchPlan {
  where: SQL;
  orderBy: SQL[];
}

interface SearchScope {
  table: SearchableTable;
  hasPosition: boolean;
}

function buildMatch({ table }: SearchScope, tsqueryName: keyof SearchValues): SQL {
  return sql`${table.searchTerms} @@ ${sql.placeholder(tsqueryName)}::tsquery`;
}

/**
 * Grows with the distance from the position (it is the chord on the unit sphere), or without a
 * position with the rank.
 */
function buildRemoteness({ table, hasPosition }: SearchScope): SQL {
  if (!hasPosition) return sql`(${table.rank} + 1.0)`;
  return sql`sqrt(abs(1 - sind(${POSITION.lat}) * sind(${table.lat})
    - cosd(${POSITION.lat}) * cosd(${table.lat}) * cosd(${table.lon} - ${POSITION.lon})))`;
}

/** Whole words first, then prefixes that include the optional words, then the rest. */
function buildRanking(scope: SearchScope): SQL[] {
  const isExactName = buildMatch(scope, 'exactName');
  const weight = sql`case when ${isExactName} then ${EXACT_NAME_WEIGHT} else 1 end`;
  return [
    desc(buildMatch(scope, 'wholeWords')),
    desc(buildMatch(scope, 'allPrefixes')),
    sql`${buildRemoteness(scope)} / ${weight}`,
  ];
}

/** Selects the best ids that pass `filter` among the `candidateCount` nearest rows. */
function selectNearestIds(table: SearchableTable, filter: SQL, candidateCount: number): SQL {
  const remoteness = buildRemoteness({ table, hasPosition: true });
  return sql`(select ${table.id}
    from ${selectNearestRows(table, POSITION, candidateCount)} as ${table}
    where ${filter} order by ${remoteness} limit ${MAX_RESULT_COUNT})`;
}

/** Ordering by the bare rank lets the scan stop at the last match that it needs. */
function selectBestKnownIds(table: SearchableTable, filter: SQL): SQL {
  const candidates = sql`(select * from ${table}
    order by ${table.rank} limit ${BEST_KNOWN_CANDIDATE_COUNT})`;
  return sql`(select ${table.id} from ${candidates} as ${table}
    where ${filter} order by ${table.rank} limit ${MAX_RESULT_COUNT})`;
}

function buildIdFilter({ table }: SearchScope, idQueries: SQL[]): SQL {
  return sql`${table.id} = any(array(${sql.join(idQueries, sql` union all `)}))`;
}

function planSuggestions(scope: SearchScope): SearchPlan {
  const ids = scope.hasPosition
    ? selectNearestIds(scope.table, sql`true`, SUGGESTION_CANDIDATE_COUNT)
    : selectBestKnownIds(scope.table, sql`true`);
  return { where: buildIdFilter(scope, [ids]), orderBy: [buildRemoteness(scope)] };
}

/** Ranks only exact names and the nearest and best-known matches, so "praia" costs little. */
function planBroadSearch(scope: SearchScope): SearchPlan {
  const { table, hasPosition } = scope;
  const filter = buildMatch(scope, 'requiredPrefixes');
  const where = buildIdFilter(scope, [
    sql`select ${table.id} from ${table} where ${buildMatch(scope, 'requiredName')}`,
    selectBestKnownIds(table, filter),
    ...(hasPosition ? [selectNearestIds(table, filter, NEAREST_CANDIDATE_COUNT)] : []),
  ]);
  return { where, orderBy: buildRanking(scope) };
}

/** Finds names despite several typos, or a surplus word such as the country. */
function planSimilaritySearch(scope: SearchScope): SearchPlan {
  const key = sql.placeholder('searchKey' satisfies keyof SearchValues);
  const similarity = sql`similarity(${scope.table.searchKey}, ${key})`;
  return {
    where: sql`${scope.table.searchKey} % ${key} and ${similarity} >= ${MIN_TRIGRAM_SIMILARITY}`,
    orderBy: [desc(similarity), buildRemoteness(scope)],
  };
}

export const SEARCH_PLANNERS = {
  suggestions: planSuggestions,
  broad: planBroadSearch,
  prefix: (scope) => ({ where: buildMatch(scope, 'filter'), orderBy: buildRanking(scope) }),
  corrected: (scope) => ({ where: buildMatch(scope, 'filter'), orderBy: [buildRemoteness(scope)] }),
  similarity: planSimilaritySearch,
} satisfies Record<string, (scope: SearchScope) => SearchPlan>;

export type SearchPlanName = keyof typeof SEARCH_PLANNERS;
