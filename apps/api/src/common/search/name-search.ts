import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database.js';
import type { Coordinates } from '../schemas/coordinates.schema.js';
import type { SearchableTable } from './search-columns.js';
import {
  planBroadSearch,
  planCorrectedSearch,
  planPrefixSearch,
  planSimilaritySearch,
  planSuggestions,
  type SearchPlan,
  type SearchScope,
} from './search-plans.js';
import { parseSearchQuery } from './search-query.js';
import { findCorrections } from './spelling.js';

/** A running server shows an import's beaches after this delay at most. */
export const SEARCH_CACHE_TTL_MS = 60_000;
const SEARCH_CACHE_ENTRY_COUNT = 2000;

/** Searches one table by name, and caches the results. `selectRows` runs a plan on that table. */
export class NameSearch<Row> {
  private readonly cache = new LRUCache<string, Row[]>({
    max: SEARCH_CACHE_ENTRY_COUNT,
    ttl: SEARCH_CACHE_TTL_MS,
  });

  constructor(
    private readonly database: Database,
    private readonly table: SearchableTable,
    private readonly selectRows: (plan: SearchPlan) => Promise<Row[]>,
  ) {}

  async findRows(text: string, position?: Coordinates): Promise<Row[]> {
    const cacheKey = `${position?.lat},${position?.lon},${text}`;
    const cachedRows = this.cache.get(cacheKey);
    if (cachedRows) return cachedRows;
    const rows = await this.runPlans(text, { table: this.table, position });
    this.cache.set(cacheKey, rows);
    return rows;
  }

  private async runPlans(text: string, scope: SearchScope): Promise<Row[]> {
    for await (const plan of this.generatePlans(text, scope)) {
      const rows = await this.selectRows(plan);
      if (rows.length > 0) return rows;
    }
    return [];
  }

  /** From the cheapest and strictest to the most tolerant. The first with results wins. */
  private async *generatePlans(text: string, scope: SearchScope): AsyncGenerator<SearchPlan> {
    if (text === '') yield planSuggestions(scope);
    const query = parseSearchQuery(text);
    if (query.words.length === 0) return;

    if (query.isBroad) yield planBroadSearch(scope, query);
    yield planPrefixSearch(scope, query);
    const corrections = await findCorrections(this.database, query.requiredWords);
    if (corrections.flat().length > 0) yield planCorrectedSearch(scope, query, corrections);
    yield planSimilaritySearch(scope, query);
  }
}
