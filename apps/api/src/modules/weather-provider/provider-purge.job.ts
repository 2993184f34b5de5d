import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAY_MS } from '../../common/time/durations.js';
import { ProviderCacheRepository } from './provider-cache.repository.js';
import { ProviderQuotaRepository } from './provider-quota.repository.js';

/** An older forecast has too few future hours left to serve during a provider outage. */
const CACHE_RETENTION_MS = 7 * DAY_MS;

@Injectable()
export class ProviderPurgeJob {
  constructor(
    private readonly cacheRepository: ProviderCacheRepository,
    private readonly quotaRepository: ProviderQuotaRepository,
  ) {}

  @Cron(CronExpression.EVERY_HOUR)
  async purgeExpiredRows(): Promise<void> {
    await this.cacheRepository.deleteRowsOlderThan(new Date(Date.now() - CACHE_RETENTION_MS));
    await this.quotaRepository.deleteExpiredUsage();
  }
}
