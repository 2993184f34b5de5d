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

/**
 * Splits `text` into lower-case ASCII words. Only `[a-z0-9]` survives, so no pattern or tsquery
 * syntax reaches PostgreSQL, and matching does not depend on the database's locale.
 */
export function splitIntoWords(text: string): string[] {
  const normalizedText = anyAscii(text.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' '))
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, '');
  return normalizedText.slice(0, MAX_NORMALIZED_LENGTH).match(/\w+/g) ?? [];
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

/** The `searchKey` and `searchTerms` columns for a row with these names. */
export function createSearchFields(names: [string, ...string[]], locality: string | null = null) {
  const nameLexemes = names.map(splitIntoWords).flatMap((words) => {
    return [...words, createNameLexeme(words), createNameLexeme(selectDistinctiveWords(words))];
  });
  const lexemes = new Set([...nameLexemes, ...splitIntoWords(locality ?? '')]);
  lexemes.delete(createNameLexeme([]));
  return { searchKey: createNameKey(names[0]), searchTerms: [...lexemes].join(' ') };
}
