import type { SearchQuery } from './search-query.js';
import { createNameLexeme } from './search-text.js';

function formatPrefixQuery(words: string[]): string {
  return `${words.map((word) => `${word}:*`).join(' & ')} | ${createNameLexeme(words)}:*`;
}

/** The values of a search plan's placeholders. All but `searchKey` are tsquery text. */
export function createSearchValues({ words, requiredWords }: SearchQuery) {
  const exactName = createNameLexeme(words);
  const requiredName = createNameLexeme(requiredWords);
  const requiredPrefixes = formatPrefixQuery(requiredWords);
  const wholeWords = `${words.join(' & ')} | ${exactName} | ${requiredName}`;
  return {
    exactName,
    requiredName,
    requiredPrefixes,
    wholeWords,
    allPrefixes: `${wholeWords} | ${formatPrefixQuery(words)}`,
    // The second alternative finds a name in which a stray space made a word look generic.
    filter: `${requiredPrefixes} | ${exactName}`,
    searchKey: requiredWords.join(''),
  };
}

export type SearchValues = ReturnType<typeof createSearchValues>;

/** `corrections[i]` holds the alternative spellings of `words[i]`. */
export function formatCorrectedFilter(words: string[], corrections: string[][]): string {
  return words
    .map((word, index) => `(${[`${word}:*`, ...(corrections[index] ?? [])].join(' | ')})`)
    .join(' & ');
}
