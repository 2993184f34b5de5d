import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { SessionsRepository } from '../auth/sessions.repository.js';
import { SignInTokensRepository } from '../auth/sign-in-tokens.repository.js';
import { SharedPlansService } from '../shared-plans/shared-plans.service.js';

@Injectable()
export class PurgeJob {
  constructor(
    private readonly tokens: SignInTokensRepository,
    private readonly sessions: SessionsRepository,
    private readonly sharedPlans: SharedPlansService,
  ) {}

  /** Idempotent, so every server process may run it. */
  @Cron(CronExpression.EVERY_HOUR)
  async purgeExpiredRows(): Promise<void> {
    await this.tokens.purgeExpired();
    await this.sessions.purgeExpired();
    await this.sharedPlans.purgeExpired();
  }
}
