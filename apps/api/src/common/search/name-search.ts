import { getTableName } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database.js';
import type { Coordinates } from '../schemas/coordinates.schema.js';
import type { SearchableTable } from './search-columns.js';
import { SEARCH_PLANNERS, type SearchPlan, type SearchPlanName } from './search-plans.js';
import { parseSearchQuery, type SearchQuery } from './search-query.js';
import { createSearchValues, formatCorrectedFilter, type SearchValues } from './search-values.js';
import { correctBeachWord, SpellingDictionary } from './spelling.js';

/** A running server shows an import's beaches after this delay at most. */
const SEARCH_CACHE_TTL_MS = 60_000;
const SEARCH_CACHE_ENTRY_COUNT = 2000;

interface Statement<Row> {
  execute: (placeholderValues: Record<string, unknown>) => Promise<Row[]>;
}

interface SearchStep {
  planName: SearchPlanName;
  values?: Partial<SearchValues>;
}

function listPrefixSteps(query: SearchQuery): SearchStep[] {
  const planNames: SearchPlanName[] = query.isBroad ? ['broad', 'prefix'] : ['prefix'];
  const values = createSearchValues(query);
  return planNames.map((planName) => ({ planName, values }));
}

/** Searches one table by name, and caches the results. `buildSelect` applies a plan to the table. */
export class NameSearch<Row> {
  private readonly cache = new LRUCache<string, Row[]>({
    max: SEARCH_CACHE_ENTRY_COUNT,
    ttl: SEARCH_CACHE_TTL_MS,
  });
  private readonly statements = new Map<string, Statement<Row>>();
  private readonly dictionary: SpellingDictionary;

  constructor(
    database: Database,
    private readonly table: SearchableTable,
    private readonly buildSelect: (plan: SearchPlan) => {
      prepare: (name: string) => Statement<Row>;
    },
  ) {
    this.dictionary = new SpellingDictionary(database);
  }

  async findRows(text: string, position?: Coordinates): Promise<Row[]> {
    const cacheKey = `${position?.lat},${position?.lon},${text}`;
    const cachedRows = this.cache.get(cacheKey);
    if (cachedRows) return cachedRows;
    const rows = await this.runSteps(text, position);
    this.cache.set(cacheKey, rows);
    return rows;
  }

  private async runSteps(text: string, position?: Coordinates): Promise<Row[]> {
    for await (const { planName, values } of this.generateSteps(text)) {
      const statement = this.getStatement(planName, position !== undefined);
      const rows = await statement.execute({ ...values, ...position });
      if (rows.length > 0) return rows;
    }
    return [];
  }

  /** From the cheapest and strictest to the most tolerant. The first with results wins. */
  private async *generateSteps(text: string): AsyncGenerator<SearchStep> {
    if (text === '') yield { planName: 'suggestions' };
    const query = parseSearchQuery(text);
    if (query.words.length === 0) return;

    yield* listPrefixSteps(query);
    const correctedText = correctBeachWord(query.words);
    if (correctedText) yield* listPrefixSteps(parseSearchQuery(correctedText));
    const corrections = await this.dictionary.findCorrections(query.requiredWords);
    if (corrections.flat().length > 0) {
      const filter = formatCorrectedFilter(query.requiredWords, corrections);
      yield { planName: 'corrected', values: { filter } };
    }
    yield { planName: 'similarity', values: createSearchValues(query) };
  }

  /** Prepared once, because building and parsing the SQL costs as much as running it. */
  private getStatement(planName: SearchPlanName, hasPosition: boolean): Statement<Row> {
    const name = `search_${getTableName(this.table)}_${planName}${hasPosition ? '_near' : ''}`;
    if (!this.statements.has(name)) {
      const plan = SEARCH_PLANNERS[planName]({ table: this.table, hasPosition });
      this.statements.set(name, this.buildSelect(plan).prepare(name));
    }
    return this.statements.get(name)!;
  }
}
