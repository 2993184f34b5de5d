import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseSearchQuery } from '../../../src/common/search/search-query.js';
import { createNameKey, splitIntoWords } from '../../../src/common/search/search-text.js';
import { generateSingleEdits } from '../../../src/common/search/spelling.js';

describe('splitIntoWords', () => {
  it.each([
    ['  SÃO   Pedro ', ['sao', 'pedro']],
    ['Sa\u0303o', ['sao']],
    ['Bodø', ['bodo']],
    ['Weiße Düne', ['weisse', 'dune']],
    ['Ελαφονήσι', ['elafonisi']],
    ['Ribeira d’Ilhas', ['ribeira', 'd', 'ilhas']],
    ["Doctor's Cave", ['doctors', 'cave']],
    ['St. Peter-Ording', ['saint', 'peter', 'ording']],
    ['🏖️ %_', []],
  ])('splits %j into %j', (text, expectedWords) => {
    expect(splitIntoWords(text)).toEqual(expectedWords);
  });

  it('returns only lower-case ASCII letters and digits for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(splitIntoWords(text).join('')).toMatch(/^[a-z0-9]*$/);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('createNameKey', () => {
  it('is equal for the same name in two languages', () => {
    expect(createNameKey('Praia do Guincho')).toBe(createNameKey('Guincho Beach'));
  });

  it('is empty for a name that only says "beach"', () => {
    expect(createNameKey('La Playa')).toBe('');
  });
});

describe('parseSearchQuery', () => {
  it('does not require a partly typed word for "beach"', () => {
    expect(parseSearchQuery('guincho bea').requiredWords).toEqual(['guincho']);
  });

  it('requires generic words when there are no others', () => {
    expect(parseSearchQuery('playa de').requiredWords).toEqual(['playa', 'de']);
  });

  it.each(['praia', 'playa de', 'san', 'praia da r'])('treats %j as broad', (text) => {
    expect(parseSearchQuery(text).isBroad).toBe(true);
  });
});

describe('generateSingleEdits', () => {
  it.each(['bnodi', 'bondy', 'bndi', 'bonddi', 'vondi'])('reaches "bondi" from %j', (word) => {
    expect(generateSingleEdits(word)).toContain('bondi');
  });
});
