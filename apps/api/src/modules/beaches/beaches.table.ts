import { pgTable, text } from 'drizzle-orm/pg-core';
import { createSearchIndexes, searchColumns } from '../../common/search/search-columns.js';

export const beaches = pgTable(
  'beaches',
  {
    ...searchColumns,
    alternateNames: text().array().notNull(),
    locality: text(),
    countryCode: text(),
    timezone: text().notNull(),
  },
  (columns) => createSearchIndexes('beaches', columns),
);
