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
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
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

/** Corrects spelling against the words of all beach and town names. */
export class SpellingDictionary {
  private readonly selectKnownWords;

  constructor(database: Database) {
    // One string, because the driver escapes each element of an array, which is slow.
    const candidates = sql`string_to_array(${sql.placeholder('candidates')}, ' ')`;
    this.selectKnownWords = database
      .select()
      .from(searchWords)
      .where(sql`${searchWords.word} = any(${candidates})`)
      .prepare('select_known_words');
  }

  /** For each of `words`, the other dictionary words that are one edit away. */
  async findCorrections(words: string[]): Promise<string[][]> {
    if (words.join('').length > MAX_CORRECTED_LETTER_COUNT) return [];
    const editsByWord = words.map((word) =>
      word.length < MIN_CORRECTED_WORD_LENGTH ? [] : generateSingleEdits(word),
    );
    const candidates = editsByWord.map((edits) => edits.join(' ')).join(' ');
    const rows = await this.selectKnownWords.execute({ candidates });
    return editsByWord.map((edits, index) =>
      rows.map(({ word }) => word).filter((word) => word !== words[index] && edits.includes(word)),
    );
  }
}
