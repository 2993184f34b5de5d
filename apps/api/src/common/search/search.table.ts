import { pgTable, text } from 'drizzle-orm/pg-core';

/** Every word of a beach or town name: the dictionary for spelling correction. */
export const searchWords = pgTable('search_words', { word: text().primaryKey() });

/** The checksum of each bundled dataset as last loaded, so that a restart skips the load. */
export const datasetVersions = pgTable('dataset_versions', {
  name: text().primaryKey(),
  checksum: text().notNull(),
});
