import { Injectable } from '@nestjs/common';
import { and, eq, lte, sql } from 'drizzle-orm';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { providerCache } from './weather-provider.table.js';

export type ProviderCacheRow = typeof providerCache.$inferSelect;
type RefreshOutcome = Partial<Omit<ProviderCacheRow, 'key' | 'leaseExpiresAt'>>;

@Injectable()
export class ProviderCacheRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findRow(key: string): Promise<ProviderCacheRow | undefined> {
    const [row] = await this.database
      .select()
      .from(providerCache)
      .where(eq(providerCache.key, key));
    return row;
  }

  /**
   * Grants one caller the right to refresh an expired or missing row, and returns that row.
   * Unlike a lock, a lease occupies no connection while the provider answers.
   */
  async acquireLease(key: string, durationMs: number): Promise<ProviderCacheRow | undefined> {
    const now = new Date();
    const leaseExpiresAt = new Date(now.getTime() + durationMs);
    const [row] = await this.database
      .insert(providerCache)
      .values({ key, expiresAt: now, leaseExpiresAt })
      .onConflictDoUpdate({
        target: providerCache.key,
        set: { leaseExpiresAt },
        setWhere: and(lte(providerCache.expiresAt, now), lte(providerCache.leaseExpiresAt, now)),
      })
      .returning();
    return row;
  }

  async releaseLease(key: string, outcome: RefreshOutcome): Promise<void> {
    await this.database
      .update(providerCache)
      .set({ ...outcome, leaseExpiresAt: new Date(0) })
      .where(eq(providerCache.key, key));
  }

  async deleteRowsOlderThan(cutoff: Date): Promise<void> {
    const rowTime = sql`coalesce(${providerCache.fetchedAt}, ${providerCache.expiresAt})`;
    await this.database.delete(providerCache).where(lte(rowTime, cutoff));
  }
}
