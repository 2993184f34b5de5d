export interface Bounds {
  min: number;
  max: number;
}

export interface ValueRange extends Bounds {
  mean: number;
}

/** The range of a non-empty list. */
export function getRange(values: readonly number[]): ValueRange {
  return {
    min: Math.min(...values),
    max: Math.max(...values),
    mean: sumValues(values) / values.length,
  };
}

/** The range of the values that are present, or null when all are missing. */
export function findRange(values: readonly (number | null | undefined)[]): ValueRange | null {
  const presentValues = values.filter((value) => typeof value === 'number');
  return presentValues.length > 0 ? getRange(presentValues) : null;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The item with the lowest score; the first one on a tie. */
export function findMinBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | null {
  let minItem: Item | null = null;
  let minScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < minScore) {
      minItem = item;
      minScore = score;
    }
  }
  return minItem;
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}
