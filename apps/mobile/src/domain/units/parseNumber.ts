/** Hyphens, dashes and the minus signs that keyboards and pasted text produce. */
const MINUS_SIGNS = /[\u2010-\u2015\u2212\uFE63\uFF0D]/g;
const DECIMAL_NUMBER = /^([+-]?)\s*(\d+\.?\d*|\.\d+)$/;

/** Parses typed text such as " −2,5 ". Returns null unless the whole text is one decimal number. */
export function parseNumber(text: string): number | null {
  const match = DECIMAL_NUMBER.exec(text.trim().replace(MINUS_SIGNS, '-').replace(',', '.'));
  if (!match) return null;
  const [, sign, digits] = match;
  return sign === '-' ? 0 - Number(digits) : Number(digits);
}
