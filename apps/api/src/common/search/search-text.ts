// Stored rows are indexed by these functions. A change to their output needs a migration that
// clears `dataset_versions`, and a repeated import.
import anyAscii from 'any-ascii';

/** Transliteration can expand one character to many, and PostgreSQL limits a lexeme's length. */
const MAX_NORMALIZED_LENGTH = 200;

/** "Beach" in the languages of most OpenStreetMap names, as `splitIntoWords` spells it. */
export const BEACH_WORDS = (
  'beach praia playa plage strand spiaggia platja plaja plaji plaza plazh plazhi plyazh ' +
  'paralia pantai'
).split(' ');

const FUNCTION_WORDS =
  'the of s de del dels della di do dos da das du des d la las le les l el los'.split(' ');

const GENERIC_WORDS = new Set([...BEACH_WORDS, ...FUNCTION_WORDS]);

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
]);

/**
 * Splits `text` into lower-case ASCII words. Only `[a-z0-9]` survives, so no pattern or tsquery
 * syntax reaches PostgreSQL, and matching does not depend on the database's locale.
 */
export function splitIntoWords(text: string): string[] {
  const letters = text.replace(/['’]s\b/gi, 's').replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const normalizedText = anyAscii(letters)
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, '');
  const words = normalizedText.slice(0, MAX_NORMALIZED_LENGTH).match(/\w+/g) ?? [];
  return words.map((word) => CANONICAL_WORDS.get(word) ?? word);
}

/** The words that tell one name from another: "praia do guincho" has only "guincho". */
export function selectDistinctiveWords(words: string[]): string[] {
  return words.filter((word) => !GENERIC_WORDS.has(word));
}

/** Equal for "Praia do Guincho" and "Guincho Beach"; empty for "The Beach". */
export function createNameKey(name: string): string {
  return selectDistinctiveWords(splitIntoWords(name)).join('');
}

/** The lexeme for a whole name. It has no spaces, so "saopedro" matches "São Pedro". */
export function createNameLexeme(words: string[]): string {
  return `=${words.join('')}`;
}

/** The `searchKey` and `searchTerms` columns for a row with these names, the main one first. */
export function createSearchFields(names: string[], locality?: string | null) {
  const wordsByName = names.map(splitIntoWords);
  const lexemes = new Set(locality ? splitIntoWords(locality) : []);
  for (const words of wordsByName) {
    words.forEach((word) => lexemes.add(word));
    lexemes.add(createNameLexeme(words)).add(createNameLexeme(selectDistinctiveWords(words)));
  }
  lexemes.delete(createNameLexeme([]));
  return {
    searchKey: selectDistinctiveWords(wordsByName[0] ?? []).join(''),
    searchTerms: [...lexemes].join(' '),
  };
}
