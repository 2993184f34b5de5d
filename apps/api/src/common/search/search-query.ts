import { BEACH_WORDS, selectDistinctiveWords, splitIntoWords } from './search-text.js';

/** A shorter prefix, such as "san", matches too many rows to rank them all. */
const MIN_SELECTIVE_LENGTH = 4;

export interface SearchQuery {
  words: string[];
  /** The words that a result must match. The other words only affect its rank. */
  requiredWords: string[];
  /** Whether `requiredWords` can match a large share of the table. */
  isBroad: boolean;
}

export function parseSearchQuery(text: string): SearchQuery {
  const words = splitIntoWords(text);
  // While "guincho beach" is being typed, "guincho bea" must keep finding "Praia do Guincho".
  const lastWord = words.at(-1) ?? '';
  const endsInBeachWord = BEACH_WORDS.some((beachWord) => beachWord.startsWith(lastWord));
  const distinctiveWords = selectDistinctiveWords(endsInBeachWord ? words.slice(0, -1) : words);
  return {
    words,
    requiredWords: distinctiveWords.length > 0 ? distinctiveWords : words,
    isBroad: distinctiveWords.join('').length < MIN_SELECTIVE_LENGTH,
  };
}
