import { pgTable, text } from 'drizzle-orm/pg-core';
import { createSearchIndexes, searchColumns } from '../../common/search/search-columns.js';

export const towns = pgTable(
  'towns',
  { ...searchColumns, region: text(), countryCode: text().notNull() },
  (columns) => createSearchIndexes('towns', columns),
);
