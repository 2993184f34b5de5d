import { boolean, integer, json, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const providerCache = pgTable('provider_cache', {
  key: text().primaryKey(),
  /** The latest successful response. Null, like `fetchedAt`, until there has been one. */
  value: json(),
  fetchedAt: timestamp({ withTimezone: true }),
  refreshFailed: boolean().notNull().default(false),
  /** When the next refresh is due, after a success or a failure. */
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  /** In the future while one process refreshes the row. */
  leaseExpiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Provider calls charged to each budget in the period that ends at `expiresAt`. */
export const providerUsage = pgTable(
  'provider_usage',
  {
    scope: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    cost: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.expiresAt] })],
);

/** Endpoints that answered with Retry-After. */
export const providerPauses = pgTable('provider_pauses', {
  endpoint: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
