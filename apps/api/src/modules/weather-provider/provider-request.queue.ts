import { Injectable } from '@nestjs/common';
import PQueue from 'p-queue';
import { InjectEnvironment, type Environment } from '../../common/config/environment.js';
import { ProviderError } from './provider-error.js';
import { ProviderQuotaRepository } from './provider-quota.repository.js';
import { listBudgets } from './quota-budgets.js';
import type { Requester } from './requester.decorator.js';

export type ProviderEndpoint = 'weather' | 'marine';

export interface ProviderRequest<Result> {
  endpoint: ProviderEndpoint;
  /** In calls of the provider's quota: one for each point. */
  cost: number;
  requester: Requester;
  send: (signal: AbortSignal) => Promise<Result>;
}

/** Keeps provider requests within the concurrency, timeout, quota and Retry-After limits. */
@Injectable()
export class ProviderRequestQueue {
  /** Separate queues, so that a hanging marine endpoint cannot delay the weather. */
  private readonly queues: Record<ProviderEndpoint, PQueue>;

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly quotaRepository: ProviderQuotaRepository,
  ) {
    const concurrency = environment.PROVIDER_CONCURRENCY;
    this.queues = { weather: new PQueue({ concurrency }), marine: new PQueue({ concurrency }) };
  }

  /** The timeout includes the time spent in the queue. */
  async enqueueRequest<Result>(request: ProviderRequest<Result>): Promise<Result> {
    const signal = AbortSignal.timeout(this.environment.PROVIDER_TIMEOUT_MS);
    const priority = request.requester.isAnonymous ? 0 : 1;
    try {
      return await this.queues[request.endpoint].add(() => this.sendRequest(request, signal), {
        priority,
        signal,
      });
    } catch (error) {
      throw signal.aborted ? new ProviderError('TIMEOUT') : error;
    }
  }

  private async sendRequest<Result>(
    { endpoint, cost, requester, send }: ProviderRequest<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const pauseEnd = await this.quotaRepository.findPauseEnd(endpoint);
    if (pauseEnd) throw new ProviderError('PAUSED', { retryAt: pauseEnd });
    await this.quotaRepository.chargeBudgets(listBudgets(this.environment, requester), cost);

    try {
      return await send(signal);
    } catch (error) {
      if (error instanceof ProviderError && error.retryAt) {
        await this.quotaRepository.pauseEndpoint(endpoint, error.retryAt);
      }
      throw error;
    }
  }
}
