import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../common/database/instant.column.js';
import { referenceUser } from '../auth/auth.table.js';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey(),
    userId: referenceUser(),
    text: text().notNull(),
    appVersion: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
