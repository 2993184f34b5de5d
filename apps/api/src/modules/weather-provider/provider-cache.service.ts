import { setTimeout as delay } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { SingleFlight } from '../../common/async/single-flight.js';
import { InjectEnvironment, type Environment } from '../../common/config/environment.js';
import { InjectLogger, type Logger } from '../../common/logging/logger.js';
import { SECOND_MS } from '../../common/time/durations.js';
import { ProviderCacheRepository, type ProviderCacheRow } from './provider-cache.repository.js';
import { ProviderError, QuotaExceededError } from './provider-error.js';
import { ProviderRequestQueue, type ProviderRequest } from './provider-request.queue.js';
import { WeatherProvider } from './weather-provider.js';

/** After a failure, the same key is not requested again for this long. */
export const RETRY_DELAY_MS = 5 * SECOND_MS;
/** A lease outlasts the provider timeout by this much, for the queries around the request. */
const LEASE_MARGIN_MS = 2 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 100;

export interface CachedRequest<Value> extends Omit<ProviderRequest<Value>, 'send'> {
  key: string;
  maxAgeMs: number;
  send: (signal: AbortSignal, previousValue: Value | undefined) => Promise<Value>;
}

export interface CacheResult<Value> {
  /** The latest successful response, of any age; undefined if there has been none. */
  entry?: { value: Value; fetchedAt: Date };
  refreshFailed: boolean;
  /** When the next refresh is due. */
  expiresAt: Date;
  /** Set when this requester's quota prevented the refresh: when that budget resets. */
  quotaResetsAt?: Date;
}

function mapRow<Value>(row: ProviderCacheRow): CacheResult<Value> {
  const { value, fetchedAt, refreshFailed, expiresAt } = row;
  const entry = fetchedAt ? { value: value as Value, fetchedAt } : undefined;
  return { entry, refreshFailed, expiresAt };
}

/** Provider responses in PostgreSQL. All processes together refresh a key once. */
@Injectable()
export class ProviderCacheService {
  private readonly singleFlight = new SingleFlight();

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    @InjectLogger() private readonly logger: Logger,
    private readonly provider: WeatherProvider,
    private readonly repository: ProviderCacheRepository,
    private readonly queue: ProviderRequestQueue,
  ) {}

  /** Refreshes an expired entry first. A provider failure is reported, never thrown. */
  readThrough<Value>(request: CachedRequest<Value>): Promise<CacheResult<Value>> {
    const key = `${this.provider.cacheNamespace}:${request.key}`;
    // A signed-in user must not share the quota refusal of an anonymous one.
    const flightKey = `${key}:${request.requester.isAnonymous}`;
    return this.singleFlight.run(flightKey, () => this.readOrRefresh(key, request));
  }

  private async readOrRefresh<Value>(key: string, request: CachedRequest<Value>) {
    const leaseDurationMs = this.environment.PROVIDER_TIMEOUT_MS + LEASE_MARGIN_MS;
    while (true) {
      const row = await this.repository.findRow(key);
      if (row && row.expiresAt > new Date()) return mapRow<Value>(row);

      const leasedRow = await this.repository.acquireLease(key, leaseDurationMs);
      if (leasedRow) return this.refreshRow(leasedRow, request);
      await delay(LEASE_POLL_INTERVAL_MS);
    }
  }

  private async refreshRow<Value>(
    row: ProviderCacheRow,
    request: CachedRequest<Value>,
  ): Promise<CacheResult<Value>> {
    const previous = mapRow<Value>(row);
    try {
      const outcome = await this.fetchOutcome(request, previous.entry?.value);
      await this.repository.releaseLease(row.key, outcome);
      return mapRow({ ...row, ...outcome });
    } catch (error) {
      // The row stays expired, so the next requester refreshes it.
      await this.repository.releaseLease(row.key, {});
      if (!(error instanceof QuotaExceededError)) throw error;
      this.logger.warn({ isAnonymous: request.requester.isAnonymous }, 'Provider quota exceeded');
      return { ...previous, refreshFailed: true, quotaResetsAt: error.retryAt };
    }
  }

  private async fetchOutcome<Value>(request: CachedRequest<Value>, previousValue?: Value) {
    try {
      const value = await this.queue.enqueueRequest({
        ...request,
        send: (signal) => request.send(signal, previousValue),
      });
      const fetchedAt = new Date();
      const expiresAt = new Date(fetchedAt.getTime() + request.maxAgeMs);
      return { value, fetchedAt, expiresAt, refreshFailed: false };
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      this.logger.warn({ err: error, endpoint: request.endpoint }, 'Provider request failed');
      const expiresAt = error.retryAt ?? new Date(Date.now() + RETRY_DELAY_MS);
      return { expiresAt, refreshFailed: true };
    }
  }
}
