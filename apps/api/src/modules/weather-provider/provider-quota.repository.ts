import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { QuotaExceededError } from './provider-error.js';
import type { Budget } from './quota-budgets.js';
import { providerPauses, providerUsage } from './weather-provider.table.js';

@Injectable()
export class ProviderQuotaRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Charges `cost` to all of `budgets`, or to none if it would exceed one of their limits. */
  async chargeBudgets(budgets: Budget[], cost: number): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const totals = await transaction
        .insert(providerUsage)
        .values(budgets.map(({ scope, expiresAt }) => ({ scope, expiresAt, cost })))
        .onConflictDoUpdate({
          target: [providerUsage.scope, providerUsage.expiresAt],
          set: { cost: sql`${providerUsage.cost} + ${cost}` },
        })
        .returning();
      const resetTimes = budgets
        .filter(({ scope, limit }) =>
          totals.some((total) => total.scope === scope && total.cost > limit),
        )
        .map(({ expiresAt }) => expiresAt.getTime());
      if (resetTimes.length > 0) throw new QuotaExceededError(new Date(Math.max(...resetTimes)));
    });
  }

  async findPauseEnd(endpoint: string): Promise<Date | undefined> {
    const [pause] = await this.database
      .select()
      .from(providerPauses)
      .where(and(eq(providerPauses.endpoint, endpoint), gt(providerPauses.expiresAt, new Date())));
    return pause?.expiresAt;
  }

  async pauseEndpoint(endpoint: string, expiresAt: Date): Promise<void> {
    await this.database
      .insert(providerPauses)
      .values({ endpoint, expiresAt })
      .onConflictDoUpdate({ target: providerPauses.endpoint, set: { expiresAt } });
  }

  async deleteExpiredUsage(): Promise<void> {
    await this.database.delete(providerUsage).where(lte(providerUsage.expiresAt, new Date()));
  }
}
