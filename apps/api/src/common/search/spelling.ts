import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { BEACH_WORDS } from './search-text.js';
import { searchWords } from './search.table.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_CORRECTED_WORD_LENGTH = 3;
/** Bounds the dictionary lookups, of which each letter causes 54. */
const MAX_CORRECTED_LETTER_COUNT = 40;

/** Every string one deletion, transposition, substitution or insertion away from `word`. */
export function generateSingleEdits(word: string): string[] {
  return Array.from({ length: word.length + 1 }, (_, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.map((letter) => head + letter + tail.slice(1)),
      ...ALPHABET.map((letter) => head + letter + tail),
    ];
  }).flat();
}

const BEACH_WORDS_BY_TYPO = new Map(
  // The commonest words come first in the list, and last here, so that they win a shared typo.
  [...BEACH_WORDS]
    .reverse()
    .flatMap((word) => generateSingleEdits(word).map((typo) => [typo, word] as const)),
);

/**
 * Returns the query text with "beahc" spelled "beach", or undefined if `words` have no such typo.
 * As a dictionary correction the word would be required, and would match thousands of rows.
 */
export function correctBeachWord(words: string[]): string | undefined {
  if (words.some((word) => BEACH_WORDS.includes(word))) return undefined;
  if (!words.some((word) => BEACH_WORDS_BY_TYPO.has(word))) return undefined;
  return words.map((word) => BEACH_WORDS_BY_TYPO.get(word) ?? word).join(' ');
}

/** For each of `words`, the other dictionary words that are one edit away. */
export async function findCorrections(database: Database, words: string[]): Promise<string[][]> {
  if (words.join('').length > MAX_CORRECTED_LETTER_COUNT) return [];
  const editsByWord = words.map((word) =>
    word.length < MIN_CORRECTED_WORD_LENGTH ? [] : generateSingleEdits(word),
  );
  const rows = await database
    .select()
    .from(searchWords)
    .where(sql`${searchWords.word} = any(${sql.param(editsByWord.flat())})`);
  return editsByWord.map((edits, index) =>
    rows.map(({ word }) => word).filter((word) => word !== words[index] && edits.includes(word)),
  );
}
