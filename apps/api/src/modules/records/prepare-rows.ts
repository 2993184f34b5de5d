/** Converts `instant` to UTC and limits it to the server's clock, so that later edits still win. */
export function clampToNow(instant: string): string {
  return new Date(Math.min(Date.parse(instant), Date.now())).toISOString();
}

/**
 * Turns a request's records into rows of `ownerId`. Of records with the same key it keeps the
 * newest, because one upsert statement cannot change a row twice.
 */
export function prepareRows<Item extends { updatedAt: string }>(
  ownerId: string,
  records: Item[],
  getKey: (record: Item) => string,
) {
  const oldestFirst = records.toSorted((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  const newestByKey = new Map(oldestFirst.map((record) => [getKey(record), record]));
  return [...newestByKey.values()].map((record) => ({
    ...record,
    ownerId,
    updatedAt: clampToNow(record.updatedAt),
  }));
}
