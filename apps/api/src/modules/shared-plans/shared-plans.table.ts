import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../common/database/instant.column.js';
import { referenceUser } from '../auth/auth.table.js';
import type { SharedPlanInput } from './shared-plans.schemas.js';

export const sharedPlans = pgTable(
  'shared_plans',
  {
    token: uuid().primaryKey(),
    /** Null for a guest. Used only to delete the plan with its account. */
    ownerId: referenceUser(),
    /** Null once purged. The token is kept for longer, so that its link still reads as expired. */
    content: jsonb().$type<SharedPlanInput>(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.expiresAt)],
);
